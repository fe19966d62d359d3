import { type Api, type ApiOptions, createApi } from '../services/api';
import { ExpectedError } from '../services/errors';
import { Folder, type KeyValueStore } from '../services/keyValueStore';
import { createSocket } from '../services/socket';
import { createTaskQueue } from '../utils/taskQueue';
import type { Account } from './session/Account';
import { Device } from './session/Device';
import type { Watcher } from './watcher';

/** What the store needs from the phone. Tests bring their own. */
export interface Platform extends Pick<ApiOptions, 'baseUrl' | 'vault' | 'adapter'> {
  storage: KeyValueStore;
  watchers: Watcher[];
  now(): number;
  reportError(error: unknown): void;
}

/** The long-lived objects behind the store: every thunk's third argument. */
export class Runtime {
  readonly root: Folder;
  readonly device: Device;
  readonly api: Api;
  readonly socket = createSocket();
  readonly watchers: Watcher[];
  readonly reportError: (error: unknown) => void;
  /** Sign-in, sign-out and start-up never overlap. */
  readonly enqueueSession = createTaskQueue();
  readonly enqueueProfile = createTaskQueue();
  private currentAccount: Account | null = null;

  constructor(platform: Platform, events: Pick<ApiOptions, 'onReach' | 'onSessionEnded'>) {
    const { baseUrl, vault, adapter } = platform;
    this.root = new Folder(platform.storage);
    this.device = new Device(this.root, platform.now);
    this.api = createApi({ baseUrl, vault, adapter, ...events });
    this.watchers = platform.watchers;
    this.reportError = platform.reportError;
  }

  get isSignedIn(): boolean {
    return this.currentAccount !== null;
  }

  get account(): Account {
    if (!this.currentAccount) throw new ExpectedError('Please sign in again.');
    return this.currentAccount;
  }

  setAccount(account: Account | null): void {
    this.currentAccount = account;
  }
}
