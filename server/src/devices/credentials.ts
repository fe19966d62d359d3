import type { ProviderSource } from '@coachfit/core';
import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Keys } from '../keys';
import { ProviderError, type Credentials } from './providers/provider';

const PURPOSE = 'device-credentials';

export const sealCredentials = (keys: Keys, credentials: Credentials): Promise<string> =>
  new EncryptJWT({ ...credentials })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keys.derive(PURPOSE));

/** Once the server's key has been replaced they are lost, which counts as a refusal. */
export const openCredentials = (keys: Keys, sealed: string): Promise<Credentials> =>
  jwtDecrypt<Credentials>(sealed, keys.derive(PURPOSE)).then(
    ({ payload }) => payload,
    () => Promise.reject(new ProviderError('refused', 'sealed with another key')),
  );

export const accountKeyOf = (keys: Keys, source: ProviderSource, accountId: string): string =>
  keys.sign('device-account', `${source}/${accountId}`);
