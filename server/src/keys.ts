import {
  createHmac,
  hkdfSync,
  randomBytes,
  randomUUID,
  timingSafeEqual,
  webcrypto,
} from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { errorCode } from './errors';
import { MIN_SECRET_LENGTH, type Settings } from './settings';

export const KEY_FILE = 'secret.key';
const KEY_BYTES = 32;

export interface Keys {
  /** A 32-byte key that serves one purpose and says nothing about the others. */
  derive(purpose: string): Buffer;
  /** Imported once, since every request is checked with it. */
  accessToken: webcrypto.CryptoKey;
  /** A URL-safe signature of `text`. */
  sign(purpose: string, text: string): string;
  verify(purpose: string, text: string, signature: string): boolean;
}

/** The file appears whole or not at all, and of two servers starting together the first wins. */
function createKeyFile(path: string): void {
  const draft = `${path}.${randomUUID()}`;
  try {
    writeFileSync(draft, randomBytes(KEY_BYTES).toString('hex'), { mode: 0o600, flush: true });
    linkSync(draft, path);
  } catch (error) {
    if (errorCode(error) !== 'EEXIST') throw error;
  } finally {
    rmSync(draft, { force: true });
  }
}

/** The secret from which every key is derived. */
export function readSecret({ SECRET_KEY, DATA_DIR }: Settings): string {
  if (SECRET_KEY) return SECRET_KEY;
  const path = join(DATA_DIR, KEY_FILE);
  if (!existsSync(path)) createKeyFile(path);
  const secret = readFileSync(path, 'utf8').trim();
  if (secret.length < MIN_SECRET_LENGTH) {
    throw new Error(`${path} is damaged. Restore it, or delete it to sign everybody out.`);
  }
  return secret;
}

export async function loadKeys(settings: Settings): Promise<Keys> {
  const secret = readSecret(settings);
  const derived = new Map<string, Buffer>();

  function derive(purpose: string): Buffer {
    const key =
      derived.get(purpose) ?? Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_BYTES));
    derived.set(purpose, key);
    return key;
  }
  const sign = (purpose: string, text: string) =>
    createHmac('sha256', derive(purpose)).update(text).digest('base64url');

  function verify(purpose: string, text: string, signature: string): boolean {
    const expected = Buffer.from(sign(purpose, text));
    const given = Buffer.from(signature);
    return given.length === expected.length && timingSafeEqual(given, expected);
  }
  const accessToken = await webcrypto.subtle.importKey(
    'raw',
    derive('access-token'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return { derive, accessToken, sign, verify };
}
