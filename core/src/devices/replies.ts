import { z } from 'zod';
import { deviceSourceField } from './records';

/** The sources that link through the server. */
export const providerSourceField = deviceSourceField.exclude(['health_store']);
export type ProviderSource = z.infer<typeof providerSourceField>;
export const PROVIDER_SOURCES = providerSourceField.options;

/** The reply of `GET /devices`: the services that this program has set up. */
export const deviceProvidersSchema = z.object({
  providers: z.array(providerSourceField),
  /** They are the demo's stand-ins. */
  simulated: z.boolean(),
});
export type DeviceProviders = z.infer<typeof deviceProvidersSchema>;

/** The reply of `POST /devices/{source}/link`. The health store has no page to open. */
export const linkReplySchema = z.object({ authorizeUrl: z.string().nullable() });
export type LinkReply = z.infer<typeof linkReplySchema>;
