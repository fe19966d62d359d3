import {
  deviceProvidersSchema,
  deviceSourceField,
  linkQuerySchema,
  linkReplySchema,
  linkTicketSchema,
  PROVIDER_SOURCES,
  providerSourceField,
} from '@coachfit/core';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { beginLink, finishLink, returnAddress } from './authorization';
import { setLinkStatus, unlink } from './links';
import { sendPage } from './page';
import { findProvider } from './providers';

const PATIENT = { access: 'patient' } as const;
const sourceParams = z.object({ source: deviceSourceField });
const providerParams = z.object({ source: providerSourceField });

const CONSENTED = {
  title: 'One more step',
  text: 'Go back to CoachFit on this phone to finish linking.',
};
const DECLINED = { title: 'Not linked', text: 'Nothing was shared.' };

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
    {
      config: PATIENT,
      schema: {
        params: sourceParams,
        querystring: linkQuerySchema,
        response: { 200: linkReplySchema },
      },
    },
    async ({ member: { id: patientId }, params: { source }, query, protocol, host }) => {
      if (source === 'health_store') {
        await setLinkStatus(context, context.db, { patientId, source }, { status: 'linked' });
        return { authorizeUrl: null };
      }
      const origin = context.settings.PUBLIC_URL ?? `${protocol}://${host}`;
      return { authorizeUrl: await beginLink(context, { patientId, source }, origin, query) };
    },
  );

  for (const url of ['/devices/:source/link', '/devices/:source']) {
    api.delete(
      url,
      { config: PATIENT, schema: { params: sourceParams } },
      async ({ member, params: { source } }, reply) => {
        await unlink(context, { patientId: member.id, source });
        return reply.code(204).send();
      },
    );
  }

  // It changes nothing, since nobody is signed in to the browser that opens it.
  api.get(
    '/devices/:source/callback',
    {
      config: { access: 'public' },
      schema: {
        params: providerParams,
        querystring: z.object({ state: z.string().default(''), code: z.string().optional() }),
        produces: ['text/html'],
      },
    },
    ({ params: { source }, query: { state, code } }, reply) => {
      const { isWeb, url } = returnAddress(source, state, code);
      if (isWeb && code) return reply.redirect(url);
      return sendPage(reply, {
        ...(code ? CONSENTED : DECLINED),
        links: { 'Back to CoachFit': url },
      });
    },
  );

  api.post(
    '/devices/:source/confirm',
    { config: PATIENT, schema: { params: providerParams, body: linkTicketSchema } },
    async ({ member, params, body }, reply) => {
      await finishLink(context, member.id, { ...params, ...body });
      return reply.code(204).send();
    },
  );
}
