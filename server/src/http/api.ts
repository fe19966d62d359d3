import type { IncomingMessage, ServerResponse } from 'node:http';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type RawServerDefault,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import { NOT_FOUND, Refusal } from '../errors';
import { loggerOptions, type LogStream } from '../logging';
import type { Settings } from '../settings';
import { acceptSockets } from '../socket';
import { guardRoutes, type DeclaredRoute } from './access';
import { answerErrorsPlainly, sendRefusal } from './errorReplies';
import { describeApi } from './openApi';
import { serveWebApp } from './webApp';

const MAX_PARAM_LENGTH = 500;
const REQUEST_TIMEOUT_MS = 5 * 60_000;

const CONTENT_SECURITY = {
  // The charts run on WebAssembly, and react-native-web writes its styles into the page.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'", 'data:'],
  imgSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  // It would break the app over plain http on loopback.
  upgradeInsecureRequests: null,
};

export const createApi = (settings: Settings, logStream?: LogStream): Api =>
  Fastify({
    logger: loggerOptions(settings.LOG_LEVEL, logStream),
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
    // No hook runs for an address that cannot be decoded, so helmet sets no headers here.
    frameworkErrors: (_error, _request, reply: FastifyReply) =>
      sendRefusal(reply.header('x-content-type-options', 'nosniff'), new Refusal(404, NOT_FOUND)),
  }).withTypeProvider<ZodTypeProvider>();

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

function readJsonBodies(api: Api): void {
  // Prototype keys are removed and not refused, so that one cannot fail a whole batch of changes.
  const parse = api.getDefaultJsonParser('remove', 'remove');
  // Many clients name the type on every request, with a body or without.
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null) : parse(request, text, done)),
  );
}

function protectReplies(api: Api): void {
  // Not through @fastify/helmet, which works the policy out again for every request.
  const setHeaders = helmet({ contentSecurityPolicy: { directives: CONTENT_SECURITY } });
  api.addHook('onRequest', (request, reply, done) => {
    // Replies hold health data. A route that serves files sets its own policy.
    reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, error => done(error as Error | undefined));
  });
}

export async function mountApi(api: Api, context: Context): Promise<DeclaredRoute[]> {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  answerErrorsPlainly(api, context);
  readJsonBodies(api);
  protectReplies(api);
  await api.register(rateLimit, { global: false });
  await acceptSockets(api);
  const routes = guardRoutes(api, context);
  await describeApi(api);

  api.get(
    '/health',
    { config: { access: 'public' }, schema: { response: { 200: z.object({ ok: z.boolean() }) } } },
    async () => {
      await sql`select 1`.execute(context.db);
      return { ok: true };
    },
  );
  // Each area has a scope of its own, so a body parser that it adds stays with its routes.
  for (const area of context.areas) {
    await api.register(async scope => area.routes?.(scope.withTypeProvider(), context));
  }
  await api.register(scope => serveWebApp(scope, context.settings.WEB_DIR));
  return routes;
}
