import type { FastifyBaseLogger } from 'fastify';
import type { z } from 'zod';
import type { Area } from './area';
import type { Db } from './db/database';
import type { Keys } from './keys';
import type { Mailer } from './mail';
import type { Settings } from './settings';
import type { EventBus } from './socket/eventBus';

/** All that server code may touch outside itself. */
export interface Context {
  db: Db;
  settings: Settings;
  /** An area's own settings. */
  settingsOf<Schema extends z.ZodType>(schema: Schema): z.output<Schema>;
  keys: Keys;
  now(): Date;
  /** Null when neither SMTP_URL nor MAIL_DIR is set. */
  mailer: Mailer | null;
  bus: EventBus;
  log: FastifyBaseLogger;
  /** Logs an unexpected error without its message, which may quote personal data. */
  reportError(error: unknown, during: string): void;
  areas: Area[];
  isDemo: boolean;
}
