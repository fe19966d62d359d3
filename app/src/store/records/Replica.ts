import { chunk, DAY_MS } from '@coachfit/core';
import { StorageError } from '../../services/errors';
import type { Folder } from '../../services/keyValueStore';
import { createTaskQueue } from '../../utils/taskQueue';
import { ShardSet } from './ShardSet';
import { parseShardKey, type RecordUpdate, type RefusedEdit, type Shard } from './storedRecord';

const PROGRESS_KEY = 'progress';
/** Enough for everything on Today, whose longest view is two spans of four weeks. */
const RECENT_DAYS = 63;
/** History is read a little at a time so that taps are answered in between. */
const SHARDS_PER_READ = 12;

/** How far the exchange with the server has come. It is saved together with what it describes. */
export interface SyncProgress {
  cursor: string | null;
  /** A pull has run to its end at least once. */
  caughtUp: boolean;
  refused: RefusedEdit[];
}

export interface ReplicaSnapshot extends Omit<SyncProgress, 'cursor'> {
  historyLoaded: boolean;
  changedShards: [key: string, shard: Shard][];
  unsent: Readonly<Record<string, true>>;
}

export interface Commit {
  updates: RecordUpdate[];
  progress?: Partial<SyncProgress>;
  /** More is on its way, so the screens need not work through this part yet. */
  quietly?: boolean;
}

/** One patient's records on this device. Nothing is shown until it has been stored. */
export class Replica {
  readonly records = new ShardSet();
  progress: SyncProgress = { cursor: null, caughtUp: false, refused: [] };

  private readonly enqueue = createTaskQueue();
  private readonly unread = new Set<string>();
  private readonly unpublished = new Map<string, Shard>();
  private recent?: Promise<void>;
  private closed = false;

  constructor(
    readonly patientId: string,
    private readonly folder: Folder,
    private readonly onChange: (snapshot: ReplicaSnapshot) => void,
  ) {}

  /** Reads the undated records and the last few months, which is all that start-up waits for. */
  loadRecent(nowMs: number): Promise<void> {
    this.recent ??= this.enqueue(async () => {
      const firstMonth = new Date(nowMs - RECENT_DAYS * DAY_MS).toISOString().slice(0, 7);
      const keys = (await this.folder.keys()).filter(key => key !== PROGRESS_KEY);
      keys.forEach(key => this.unread.add(key));
      this.progress = (await this.folder.read<SyncProgress>(PROGRESS_KEY)) ?? this.progress;
      // "undated" sorts after every month.
      await this.read(keys.filter(key => parseShardKey(key).month >= firstMonth));
      this.publish();
    });
    return this.recent;
  }

  async loadHistory(): Promise<void> {
    await this.recent;
    if (this.unread.size === 0) return;
    for (const keys of chunk([...this.unread], SHARDS_PER_READ)) {
      await this.enqueue(() => this.read(keys));
    }
    this.publish();
  }

  /** Works out a change against the latest state, stores all of it at once, then shows it. */
  commit(plan: () => Commit): Promise<void> {
    return this.enqueue(async () => {
      if (this.closed) throw new Error('These records were closed at sign-out.');
      let commit = plan();
      const missing = commit.updates
        .map(update => this.records.shardFor(update))
        .filter(key => this.unread.has(key));
      if (missing.length > 0) {
        await this.read([...new Set(missing)]);
        commit = plan();
      }
      await this.store(commit);
      if (!commit.quietly) this.publish();
    });
  }

  publish(): void {
    if (this.closed) return;
    const changedShards = [...this.unpublished];
    this.unpublished.clear();
    this.onChange({
      changedShards,
      historyLoaded: this.unread.size === 0,
      caughtUp: this.progress.caughtUp,
      refused: this.progress.refused,
      unsent: Object.freeze(
        Object.fromEntries([...this.records.unsent.keys()].map(key => [key, true as const])),
      ),
    });
  }

  /** Lets writes under way finish, and takes no more. */
  close(): Promise<void> {
    return this.enqueue(async () => {
      this.closed = true;
    });
  }

  get isClosed(): boolean {
    return this.closed;
  }

  /** Drops everything that the server already has, leaving unsent and refused edits. */
  async keepOnlyUnsent(): Promise<void> {
    await this.loadHistory();
    await this.close();
    const synced = this.records.all().filter(({ stored }) => !stored.unsent);
    await this.store({
      updates: synced.map(({ type, stored }) => ({ type, id: stored.id, stored: null })),
      progress: { cursor: null, caughtUp: false },
    });
    const emptied = [...this.unpublished].filter(([, shard]) => shard.length === 0);
    await this.folder.remove(emptied.map(([key]) => key));
  }

  private async read(keys: string[]): Promise<void> {
    const wanted = keys.filter(key => this.unread.has(key));
    this.accept(await this.folder.readMany<Shard>(wanted));
    wanted.forEach(key => this.unread.delete(key));
  }

  private async store({ updates, progress }: Commit): Promise<void> {
    const shards = this.records.preview(updates);
    const nextProgress = { ...this.progress, ...progress };
    try {
      await this.folder.write({
        ...Object.fromEntries(shards),
        ...(progress && { [PROGRESS_KEY]: nextProgress }),
      });
    } catch (cause) {
      throw new StorageError(cause);
    }
    this.progress = nextProgress;
    this.accept(shards);
  }

  private accept(shards: Map<string, Shard>): void {
    this.records.put(shards);
    shards.forEach((shard, key) => this.unpublished.set(key, shard));
  }
}
