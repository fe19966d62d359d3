import type { User } from '@coachfit/core';
import type { Generated, JSONColumnType } from 'kysely';

export interface UsersTable extends Omit<User, 'coachName'> {
  /** From then on the account is somebody's own, and a coach cannot change its address. */
  hasSignedIn: boolean;
  /** Set when the enrolment was ended. The records stay, and a new invitation reopens them. */
  endedAt: string | null;
  deletedAt: string | null;
  /** The position of the latest change in a patient's feed. */
  revision: Generated<number>;
}

export interface SignInStatesTable {
  userId: string;
  codeHash: string | null;
  codeExpiresAt: string | null;
  triesLeft: Generated<number>;
  /** Recent times, in milliseconds. */
  codeRequests: JSONColumnType<number[]>;
  wrongGuesses: JSONColumnType<number[]>;
}

export interface AuthTables {
  users: UsersTable;
  signInStates: SignInStatesTable;
  sessions: {
    id: string;
    userId: string;
    /** How many times its refresh token has rotated. */
    generation: number;
    expiresAt: string;
  };
}
