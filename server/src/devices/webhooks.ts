import type { ProviderSource } from '@coachfit/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import { NOT_FOUND, Refusal } from '../errors';
import type { Api } from '../http/api';
import { accountKeyOf } from './credentials';
import { deviceSettings, findProvider } from './providers';

const PURPOSE = 'device-webhook';
const PUBLIC = { access: 'public' } as const;
const verification = z.object({ type: z.literal('verification') });

/** Withings signs nothing, so its address carries a secret. */
export function withingsWebhookUrl({ settings, keys }: Context): string | undefined {
  const path = `/devices/withings/webhook/${keys.sign(PURPOSE, 'withings')}`;
  return settings.PUBLIC_URL && settings.PUBLIC_URL + path;
}

/** Makes the links that an event names due now, unless they are backing off. */
async function promptSync(context: Context, source: ProviderSource, body: unknown): Promise<void> {
  const now = context.now().toISOString();
  for (const { accountId, changedFrom } of findProvider(context, source)?.promptsIn(body) ?? []) {
    await context.db
      .updateTable('deviceGrants')
      .set(eb => ({
        prompts: eb('prompts', '+', 1),
        dueAt: sql`case when failures = 0 and ${eb('dueAt', '>', now)} then ${now} else ${eb.ref('dueAt')} end`,
        ...(changedFrom && {
          rereadFrom: sql`case when ${eb('rereadFrom', '<', changedFrom)} then ${eb.ref('rereadFrom')} else ${changedFrom} end`,
        }),
      }))
      .where('accountKey', '=', accountKeyOf(context.keys, source, accountId))
      .execute();
  }
}

export function webhookRoutes(api: Api, context: Context): void {
  const { keys } = context;
  const { FITBIT_WEBHOOK_SECRET: secret } = context.settingsOf(deviceSettings);

  api.post('/devices/fitbit/webhook', { config: PUBLIC }, async ({ headers, body }, reply) => {
    // Comparing signatures takes the same time however much of the secret is right.
    if (!secret || !keys.verify(PURPOSE, headers.authorization ?? '', keys.sign(PURPOSE, secret))) {
      throw new Refusal(401, 'That is not the webhook secret.');
    }
    await promptSync(context, 'fitbit', body);
    return reply.code(verification.safeParse(body).success ? 201 : 204).send();
  });

  api.route({
    // Withings tries the address with HEAD before it accepts it.
    method: ['HEAD', 'POST'],
    url: '/devices/withings/webhook/:secret',
    config: PUBLIC,
    schema: { params: z.object({ secret: z.string() }), response: { 200: z.undefined() } },
    async handler({ params, body }, reply) {
      if (!keys.verify(PURPOSE, 'withings', params.secret)) throw new Refusal(404, NOT_FOUND);
      await promptSync(context, 'withings', body);
      return reply.send();
    },
  });
}
