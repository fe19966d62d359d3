import { mkdirSync } from 'node:fs';
import type { z } from 'zod';
import type { Area } from './area';
import { AREAS } from './areas';
import { auth } from './auth';
import type { Context } from './context';
import { openDatabase } from './db/database';
import { startCheckpoints } from './db/sqliteLog';
import { demo } from './demo';
import { setPlainValidationMessages } from './errors';
import type { DeclaredRoute } from './http/access';
import { createApi, mountApi } from './http/api';
import { startJobs } from './jobs/runner';
import { loadKeys } from './keys';
import type { LogStream } from './logging';
import { createMailer } from './mail';
import { readSettings, settingsSchema, type Environment } from './settings';
import { socket } from './socket';
import { createEventBus, inProcessTransport } from './socket/eventBus';
import { postgresTransport } from './socket/postgresTransport';
import { sync } from './sync';

/** How long requests and sockets get to finish at shutdown. */
const CLOSE_GRACE_MS = 3000;

export interface ProgramOptions {
  isDemo?: boolean;
  /** For a restore, which must be the database's only user and so joins no other servers. */
  isAlone?: boolean;
  now?(): Date;
  areas?: Area[];
  logStream?: LogStream;
  /** Sees each unexpected error whole, which the log does not. */
  onError?(error: unknown): void;
}

export interface Program {
  context: Context;
  /** Starts serving, and gives the address and every route with its access rule. */
  listen(): Promise<{ url: string; routes: DeclaredRoute[] }>;
  startJobs(): void;
  close(): Promise<void>;
}

/** Checks the settings and opens the program's data. Nothing listens until asked to. */
export async function openProgram(
  environment: Environment,
  { isDemo = false, now = () => new Date(), ...options }: ProgramOptions = {},
): Promise<Program> {
  setPlainValidationMessages();
  const areas = [auth, sync, socket, ...(options.areas ?? AREAS), ...(isDemo ? [demo] : [])];
  const settings = readSettings(settingsSchema, environment);
  const settingsOf = <Schema extends z.ZodType>(schema: Schema) =>
    readSettings(schema, environment);
  for (const area of areas) if (area.settings) settingsOf(area.settings);
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });

  const api = createApi(settings, options.logStream);
  function reportError(error: unknown, during: string) {
    api.log.error({ err: error }, `Failed: ${during}`);
    options.onError?.(error);
  }
  const keys = await loadKeys(settings);
  const mailer = createMailer(settings);
  const onLost = (err: unknown) => api.log.warn({ err }, 'Lost a database connection');
  const transport =
    settings.DATABASE_URL && !options.isAlone
      ? await postgresTransport(settings.DATABASE_URL, onLost)
      : inProcessTransport();
  const db = await openDatabase(settings, onLost).catch(async error => {
    await transport.close();
    throw error;
  });
  const context: Context = {
    settings,
    settingsOf,
    keys,
    now,
    mailer,
    bus: createEventBus(transport),
    log: api.log,
    reportError,
    areas,
    isDemo,
    db,
  };
  let stopJobs: (() => Promise<void>) | undefined;
  let stopCheckpoints: ReturnType<typeof startCheckpoints>;

  return {
    context,
    async listen() {
      const routes = await mountApi(api, context);
      const url = await api.listen({ host: settings.HOST, port: settings.PORT });
      stopCheckpoints = startCheckpoints(context);
      return { url, routes };
    },
    startJobs() {
      stopJobs ??= startJobs(context);
    },
    async close() {
      const deadline = setTimeout(() => api.server.closeAllConnections(), CLOSE_GRACE_MS);
      await Promise.all([api.close(), stopJobs?.(), stopCheckpoints?.()]);
      clearTimeout(deadline);
      await db.destroy();
      await transport.close();
    },
  };
}
