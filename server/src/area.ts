import type { z } from 'zod';
import type { Member } from './auth/members';
import type { Context } from './context';
import type { Db } from './db/database';
import type { Demo } from './demo/samples';
import type { Api } from './http/api';
import type { Job } from './jobs/runner';
import type { SocketEvent } from './socket/socketEvent';
import type { RecordRules, WrittenBatch } from './sync/rules';

export interface Leaving {
  member: Member;
  reason: 'enrolmentEnded' | 'accountDeleted';
}

/** Everything that one feature adds to the server. */
export interface Area {
  /** Environment variables of its own, checked at start and read with `context.settingsOf`. */
  settings?: z.ZodType;
  /** Each route names its access rule in `config.access`. */
  routes?(api: Api, context: Context): void | Promise<void>;
  /** What happens to records before they are stored. */
  rules?: RecordRules;
  /** Runs in the writing transaction once all records are stored, and again for any cascade. */
  afterWrite?(batch: WrittenBatch): Promise<void>;
  socketEvents?: SocketEvent[];
  jobs?: Job[];
  seedDemo?(context: Context, demo: Demo): Promise<void>;
  /** Runs in the transaction that takes a member out of the program. */
  onMemberLeaving?(context: Context, tx: Db, leaving: Leaving): Promise<void>;
}
