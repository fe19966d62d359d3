import type { PushToken } from '@coachfit/core';
import { SIGN_IN_AGAIN, type Session } from '../auth/sessions';
import type { Context } from '../context';
import { inTransaction } from '../db/transactions';
import { Refusal } from '../errors';

/** Replaces the device's earlier token. A phone that changes hands takes its token along. */
export async function savePushToken(
  { db, now }: Context,
  session: Session | undefined,
  pushToken: PushToken,
): Promise<void> {
  if (!session) throw new Refusal(401, SIGN_IN_AGAIN);
  const row = {
    ...pushToken,
    sessionId: session.id,
    userId: session.member.id,
    updatedAt: now().toISOString(),
  };
  await inTransaction(db, async tx => {
    await tx.deleteFrom('pushTokens').where('sessionId', '=', session.id).execute();
    await tx
      .insertInto('pushTokens')
      .values(row)
      .onConflict(conflict => conflict.column('token').doUpdateSet(row))
      .execute();
  });
}
