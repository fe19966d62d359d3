import { z } from 'zod';
import { instantField, optional } from '../common';
import { recordKind, type Saved } from '../sync/recordKind';

export const DEVICE_SOURCES = ['health_store', 'fitbit', 'withings'] as const;
export const deviceSourceField = z.enum(DEVICE_SOURCES, 'That is not a device we can link.');
export type DeviceSource = z.infer<typeof deviceSourceField>;

/** What the phone may know of a link. Its id is its source; tokens and cursors stay behind. */
const deviceLinkSchema = z.object({
  source: deviceSourceField,
  status: z.enum(['linked', 'expired', 'revoked']),
  lastSyncAt: optional(instantField),
});
export type DeviceLink = Saved<typeof deviceLinkSchema>;

export const DEVICE_RECORDS = {
  deviceLink: recordKind({ schema: deviceLinkSchema, pushedByPatient: false }),
};
