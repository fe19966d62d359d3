import type { Message } from '@coachfit/core';
import type { Generated } from 'kysely';

export interface ThreadsTable {
  id: string;
  /** Either is null once that member has been erased. */
  patientId: string | null;
  coachId: string | null;
  lastPosition: Generated<number>;
  patientReadUpTo: Generated<number>;
  coachReadUpTo: Generated<number>;
}

export interface MessagesTables {
  threads: ThreadsTable;
  messages: Omit<Message, 'state'> & { fromPatient: boolean };
}
