import { createHmac, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { errorCode } from './errors';
import { MIN_SECRET_LENGTH, type Settings } from './settings';

export const KEY_FILE = 'secret.key';
const KEY_BYTES = 32;

export interface Keys {
  /** A 32-byte key that serves one purpose and says nothing about the others. */
  derive(purpose: string): Buffer;
  /** A URL-safe signature of `text`. */
  sign(purpose: string, text: string): string;
  verify(purpose: string, text: string, signature: string): boolean;
}

function storedSecret(path: string): string {
  try {
    const fresh = randomBytes(KEY_BYTES).toString('hex');
    writeFileSync(path, fresh, { flag: 'wx', mode: 0o600, flush: true });
  } catch (error) {
    if (errorCode(error) !== 'EEXIST') throw error;
  }
  const secret = readFileSync(path, 'utf8').trim();
  if (secret.length < MIN_SECRET_LENGTH) {
    throw new Error(`${path} is damaged. Restore it, or delete it to sign everybody out.`);
  }
  return secret;
}

export function loadKeys({ SECRET_KEY, DATA_DIR }: Settings): Keys {
  const secret = SECRET_KEY ?? storedSecret(join(DATA_DIR, KEY_FILE));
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
  return { derive, sign, verify };
}
