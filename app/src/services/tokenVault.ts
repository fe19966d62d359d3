import * as Keychain from 'react-native-keychain';
import type { TokenVault } from './api';

const ENTRY = { service: 'app.coachfit.tokens' };

export const tokenVault: TokenVault = {
  async read() {
    const entry = await Keychain.getGenericPassword(ENTRY);
    return entry ? JSON.parse(entry.password) : null;
  },
  async write(tokens) {
    const saved = await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      ...ENTRY,
      // The background task runs while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error('The keychain refused the tokens.');
  },
  async clear() {
    await Keychain.resetGenericPassword(ENTRY);
  },
};
