import type { Dispatch } from '@reduxjs/toolkit';
import type { Api } from '../../services/api';
import type { Folder } from '../../services/keyValueStore';
import { coalesce, createTaskQueue } from '../../utils/taskQueue';
import { recordsChanged, recordsDropped } from '../records/recordsSlice';
import { Replica } from '../records/Replica';
import { exchange } from '../sync/exchange';
import type { Device } from './Device';

interface AccountTools {
  root: Folder;
  api: Api;
  device: Device;
  dispatch: Dispatch;
}

/** Everything that one member has on this device, from sign-in to sign-out. */
export class Account {
  /** Values that wait for this member's next sign-in, such as unsent messages. */
  readonly lasting: Folder;
  /** Values that sign-out clears. */
  readonly passing: Folder;
  /** The last reply of each query, for reading offline. */
  readonly replies: Folder;
  /** Orders the writes to those three folders. */
  readonly enqueue = createTaskQueue();
  isClosed = false;

  private readonly folder: Folder;
  private readonly cache: Folder;
  private readonly copies = new Map<string, { replica: Replica; sync(): Promise<void> }>();

  constructor(
    readonly userId: string,
    private readonly tools: AccountTools,
  ) {
    this.folder = tools.root.folder(`accounts/${userId}`);
    this.lasting = this.folder.folder('values');
    this.cache = this.folder.folder('cache');
    this.passing = this.cache.folder('values');
    this.replies = this.cache.folder('replies');
  }

  get ownReplica(): Replica {
    return this.copyOf(this.userId).replica;
  }

  /** Puts a patient's recent records in the store: the member's own, or a client's. */
  open(patientId: string): Promise<void> {
    return this.copyOf(patientId).replica.loadRecent(this.tools.device.serverNow());
  }

  async sync(patientId: string): Promise<void> {
    await this.open(patientId);
    await this.copyOf(patientId).sync();
  }

  async dropClient(patientId: string): Promise<void> {
    await this.copies.get(patientId)?.replica.close();
    this.copies.delete(patientId);
    this.tools.dispatch(recordsDropped(patientId));
    await this.recordsFolder(patientId).clear();
    await this.enqueue(async () => {
      // Any reply that names them, in its address or its body: drafts, the inbox, their messages.
      const replies = [...(await this.replies.readMany(await this.replies.keys()))];
      const theirs = replies.filter(reply => JSON.stringify(reply).includes(patientId));
      await this.replies.remove(theirs.map(([key]) => key));
    });
  }

  /** Drops the copies of those who have left, or have moved to another coach. */
  async keepOnlyClients(currentIds: string[]): Promise<void> {
    const keys = await this.cache.folder('clients').keys();
    const copied = new Set(keys.map(key => key.slice(0, key.indexOf('/'))));
    for (const id of copied) if (!currentIds.includes(id)) await this.dropClient(id);
  }

  /** Stops all writing, and leaves the storage as it is. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([...this.copies.values()].map(({ replica }) => replica.close()));
  }

  /** Clears what came from the server. What has not reached it yet waits for the next sign-in. */
  async clearSynced(): Promise<void> {
    await this.copies.get(this.userId)?.replica.keepOnlyUnsent();
    await this.enqueue(() => this.cache.clear());
  }

  erase(): Promise<void> {
    return this.enqueue(() => this.folder.clear());
  }

  private recordsFolder(patientId: string): Folder {
    return patientId === this.userId
      ? this.folder.folder('records')
      : this.cache.folder(`clients/${patientId}`);
  }

  private copyOf(patientId: string) {
    const existing = this.copies.get(patientId);
    if (existing) return existing;
    const { api, device, dispatch } = this.tools;
    const replica = new Replica(patientId, this.recordsFolder(patientId), snapshot =>
      dispatch(recordsChanged({ ...snapshot, patientId })),
    );
    const isOwn = patientId === this.userId;
    const copy = { replica, sync: coalesce(() => exchange(replica, { api, device, isOwn })) };
    this.copies.set(patientId, copy);
    return copy;
  }
}
