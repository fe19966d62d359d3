import type { ProviderSource } from '@coachfit/core';
import { z } from 'zod';
import type { Context } from '../../context';
import { MIN_SECRET_LENGTH, webAddressSetting } from '../../settings';
import { createFitbit } from './fitbit';
import type { Provider, ProviderSettings } from './provider';
import { createWithings } from './withings';

const PREFIXES = { fitbit: 'FITBIT', withings: 'WITHINGS' } as const;

export const deviceSettings = z
  .object({
    FITBIT_CLIENT_ID: z.string().optional(),
    FITBIT_CLIENT_SECRET: z.string().optional(),
    FITBIT_BASE_URL: webAddressSetting.optional(),
    FITBIT_WEBHOOK_SECRET: z
      .string()
      .min(MIN_SECRET_LENGTH, `must be at least ${MIN_SECRET_LENGTH} characters long`)
      .optional(),
    WITHINGS_CLIENT_ID: z.string().optional(),
    WITHINGS_CLIENT_SECRET: z.string().optional(),
    WITHINGS_BASE_URL: webAddressSetting.optional(),
  })
  .superRefine((settings, context) => {
    for (const prefix of Object.values(PREFIXES)) {
      if (!settings[`${prefix}_CLIENT_ID`] !== !settings[`${prefix}_CLIENT_SECRET`]) {
        context.addIssue(`${prefix}_CLIENT_ID and ${prefix}_CLIENT_SECRET must be set together`);
      }
    }
  });

const simulatedSettings = new WeakMap<Context, ProviderSettings>();

export function simulateProviders(context: Context, settings: ProviderSettings): void {
  simulatedSettings.set(context, settings);
}

function settingsFor(context: Context, source: ProviderSource): ProviderSettings | undefined {
  // The demo never reaches a real provider, whatever its environment holds.
  if (context.isDemo) return simulatedSettings.get(context);
  const settings = context.settingsOf(deviceSettings);
  const prefix = PREFIXES[source];
  const clientId = settings[`${prefix}_CLIENT_ID`];
  const clientSecret = settings[`${prefix}_CLIENT_SECRET`];
  if (!clientId || !clientSecret) return undefined;
  return { clientId, clientSecret, baseUrl: settings[`${prefix}_BASE_URL`] };
}

/** The provider's client, if the program has set it up. */
export function findProvider(context: Context, source: ProviderSource): Provider | undefined {
  const settings = settingsFor(context, source);
  if (!settings) return undefined;
  return source === 'fitbit' ? createFitbit(settings) : createWithings(settings, context.now);
}
