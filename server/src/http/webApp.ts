import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const ROUTE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;
const HASHED_FILE = /[.-][0-9a-f]{32}\./;

/** Serves the web build if there is one. `/` always answers, since phones poll it for signal. */
export async function serveWebApp(api: FastifyInstance, webDir: string): Promise<void> {
  if (!existsSync(join(webDir, 'index.html'))) {
    api.get('/', ROUTE_OPTIONS, async () => 'CoachFit is running, without its web app.\n');
    return;
  }
  await api.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });
  api.get<{ Params: { '*': string } }>('/*', ROUTE_OPTIONS, (request, reply) => {
    const path = request.params['*'];
    const onDisk = join(webDir, join('/', path));
    const isFile = existsSync(onDisk) && statSync(onDisk).isFile();
    // A browser that opens one of the app's own addresses gets the app.
    const isNavigation = path === '' || request.headers.accept?.includes('text/html');
    if (!isFile && !isNavigation) return reply.callNotFound();
    const file = isFile ? path : 'index.html';
    return reply
      .header('cache-control', HASHED_FILE.test(file) ? 'max-age=31536000, immutable' : 'no-cache')
      .header('vary', 'accept-encoding')
      .sendFile(file);
  });
}
