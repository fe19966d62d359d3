import {
  deviceProvidersSchema,
  deviceSourceField,
  linkReplySchema,
  PROVIDER_SOURCES,
  providerSourceField,
} from '@coachfit/core';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { beginLink, finishLink } from './authorization';
import { setLinkStatus, unlink } from './links';
import { sendPage } from './page';
import { findProvider } from './providers';

const PATIENT = { access: 'patient' } as const;
const sourceParams = z.object({ source: deviceSourceField });

export function linkRoutes(api: Api, context: Context): void {
  api.get(
    '/devices',
    { config: PATIENT, schema: { response: { 200: deviceProvidersSchema } } },
    async () => ({
      providers: PROVIDER_SOURCES.filter(source => findProvider(context, source)),
      simulated: context.isDemo,
    }),
  );

  api.post(
    '/devices/:source/link',
    { config: PATIENT, schema: { params: sourceParams, response: { 200: linkReplySchema } } },
    async ({ member: { id: patientId }, params: { source }, protocol, host }) => {
      if (source === 'health_store') {
        await setLinkStatus(context, context.db, { patientId, source }, { status: 'linked' });
        return { authorizeUrl: null };
      }
      const origin = context.settings.PUBLIC_URL ?? `${protocol}://${host}`;
      return { authorizeUrl: await beginLink(context, { patientId, source }, origin) };
    },
  );

  api.delete(
    '/devices/:source/link',
    { config: PATIENT, schema: { params: sourceParams } },
    async ({ member, params: { source } }, reply) => {
      await unlink(context, { patientId: member.id, source });
      return reply.code(204).send();
    },
  );

  api.route({
    method: ['GET', 'HEAD'],
    url: '/devices/:source/callback',
    config: { access: 'public' },
    schema: {
      params: z.object({ source: providerSourceField }),
      querystring: z.object({ state: z.string().optional(), code: z.string().optional() }),
    },
    async handler({ method, params, query }, reply) {
      // Withings tries the address when it is registered. That must not use up a state.
      if (method === 'HEAD') return reply.send();
      const { status, ...page } = await finishLink(context, params.source, query);
      return sendPage(reply.code(status), page);
    },
  });
}
