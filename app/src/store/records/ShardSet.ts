import type { RecordType } from '@coachfit/core';
import {
  monthOf,
  parseShardKey,
  recordKey,
  type RecordUpdate,
  type Shard,
  shardKey,
  type StoredRecord,
  UNDATED,
} from './storedRecord';

export interface PlacedRecord {
  type: RecordType;
  shard: string;
  stored: StoredRecord;
}

/** The shards in memory, indexed by record. A change costs its own months, never the history. */
export class ShardSet {
  private readonly shards = new Map<string, Shard>();
  private readonly places = new Map<string, PlacedRecord>();
  readonly unsent = new Map<string, PlacedRecord>();

  find(type: RecordType, id: string): StoredRecord | undefined {
    return this.places.get(recordKey(type, id))?.stored;
  }

  all(): PlacedRecord[] {
    return [...this.places.values()];
  }

  /** The shard that an update belongs in. A deletion stays where its record was. */
  shardFor({ type, id, stored }: RecordUpdate): string {
    if (stored?.value) return shardKey(type, monthOf(type, stored.value));
    return this.places.get(recordKey(type, id))?.shard ?? shardKey(type, UNDATED);
  }

  /** The shards as they would be after `updates`. Nothing changes until they are `put`. */
  preview(updates: RecordUpdate[]): Map<string, Shard> {
    const drafts = new Map<string, Map<string, StoredRecord>>();
    const draftOf = (key: string) => {
      const draft =
        drafts.get(key) ?? new Map(this.shards.get(key)?.map(stored => [stored.id, stored]));
      drafts.set(key, draft);
      return draft;
    };
    const lastUpdates = new Map(updates.map(update => [recordKey(update.type, update.id), update]));
    for (const [key, update] of lastUpdates) {
      const from = this.places.get(key)?.shard;
      const to = this.shardFor(update);
      if (from && (from !== to || !update.stored)) draftOf(from).delete(update.id);
      if (update.stored) draftOf(to).set(update.id, update.stored);
    }
    return new Map([...drafts].map(([key, draft]) => [key, [...draft.values()]]));
  }

  put(shards: Map<string, Shard>): void {
    const changes = [...shards].map(([shard, records]) => {
      const before = this.shards.get(shard) ?? [];
      // A frozen array also spares Immer a walk through every record.
      this.shards.set(shard, Object.freeze(records));
      return {
        shard,
        type: parseShardKey(shard).type,
        gone: before.filter((stored, at) => stored !== records[at]),
        come: records.filter((stored, at) => stored !== before[at]),
      };
    });
    // Every old record leaves the index first, since one may be moving between two shards.
    for (const { type, gone } of changes) {
      for (const { id } of gone) {
        this.places.delete(recordKey(type, id));
        this.unsent.delete(recordKey(type, id));
      }
    }
    for (const { shard, type, come } of changes) {
      for (const stored of come) {
        const place = { type, shard, stored };
        this.places.set(recordKey(type, stored.id), place);
        if (stored.unsent) this.unsent.set(recordKey(type, stored.id), place);
      }
    }
  }
}
