import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './keyValueStore';

// A named store uses IndexedDB in a browser, where the default one is too small for a history.
export const storage: KeyValueStore = createAsyncStorage('coachfit');
