import type { ProviderSource } from '@coachfit/core';
import type { Selectable } from 'kysely';

interface SealedAccess {
  id: string;
  source: ProviderSource;
  /** A keyed hash of the provider's account id, by which webhooks find it. */
  accountKey: string;
  /** Encrypted. */
  credentials: string;
  dueAt: string;
  /** Failures in a row, which set how long the next try waits. */
  failures: number;
}

export interface DevicesTables {
  /** A visit to a provider's consent page that has not come back yet. */
  deviceLinkAttempts: {
    patientId: string;
    source: ProviderSource;
    stateHash: string;
    redirectUri: string;
    expiresAt: string;
  };
  /** The server's side of a live link. Each link gets a new id, so an old sync cannot outlive it. */
  deviceGrants: SealedAccess & {
    patientId: string;
    cursor: string | null;
    rereadFrom: string | null;
    /** Counts webhook events, so that a sync can tell whether more came while it ran. */
    prompts: number;
    isSubscribed: boolean;
    /** Until then, one server is syncing it and no other may. */
    leasedUntil: string;
  };
  /** Access that is still to be ended at the provider. It names no member, so it outlives one. */
  deviceRevocations: SealedAccess;
}

export type Grant = Selectable<DevicesTables['deviceGrants']>;
