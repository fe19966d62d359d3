import { MINUTE_MS } from '@coachfit/core';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { openCredentials, sealCredentials } from './credentials';
import { failedWith, ProviderError, type Provider, type ReadRequest } from './providers/provider';
import { fromNow } from './retries';
import type { Grant } from './tables';

/** Longer than any request with its refresh and retry. Each request renews it. */
export const LEASE_MS = 5 * MINUTE_MS;

export class LinkEnded extends Error {}

/** False when the link has ended. */
export async function updateGrant(db: Db, { id }: Grant, change: Partial<Grant>) {
  const update = db.updateTable('deviceGrants').set(change).where('id', '=', id);
  return (await update.executeTakeFirstOrThrow()).numUpdatedRows > 0;
}

/**
 * Lets the holder of a link's lease call its provider. Only the holder refreshes, so two servers
 * never spend one refresh token. A `refused` error from here means that the refresh was refused.
 */
export async function grantAccess(
  context: Context,
  provider: Provider,
  grant: Grant,
): Promise<Pick<ReadRequest, 'credentials' | 'withToken'>> {
  let credentials = await openCredentials(context.keys, grant.credentials);

  async function renewLease(change?: Partial<Grant>) {
    const leasedUntil = fromNow(context, LEASE_MS);
    if (!(await updateGrant(context.db, grant, { ...change, leasedUntil }))) throw new LinkEnded();
  }

  return {
    credentials,
    async withToken(request) {
      await renewLease();
      try {
        return await request(credentials.accessToken);
      } catch (error) {
        if (!failedWith(error, 'refused')) throw error;
      }
      credentials = await provider.refresh(credentials);
      // Stored before use, since using it may kill the old refresh token.
      await renewLease({ credentials: await sealCredentials(context.keys, credentials) });
      return request(credentials.accessToken).catch(error => {
        throw failedWith(error, 'refused')
          ? new ProviderError('outage', 'new token refused')
          : error;
      });
    },
  };
}
