import type { PushToken } from '@coachfit/core';

export interface ScheduleTables {
  /** One for each signed-in device. It goes with the session, so sign-out forgets it. */
  pushTokens: PushToken & { sessionId: string; userId: string; updatedAt: string };
}
