import { type ChangePage, RECORD_TYPES, type SyncReply, type SyncRequest } from '@coachfit/core';
import type { Api } from '../../services/api';
import type { Replica } from '../records/Replica';
import type { PlacedRecord } from '../records/ShardSet';
import type { Device } from '../session/Device';
import { mergeReply } from './mergeReply';

/** Half the server's limit, so that a request fits in its 15 seconds on a weak signal. */
const CHANGES_PER_REQUEST = 500;

const parentsFirst = (a: PlacedRecord, b: PlacedRecord) =>
  RECORD_TYPES.indexOf(a.type) - RECORD_TYPES.indexOf(b.type);

function push(api: Api, sent: PlacedRecord[], cursor: string | null, deviceId: string) {
  const changes = sent.map(({ type, stored: { id, changedAt, value } }) => ({
    type,
    id,
    changedAt,
    data: value,
  }));
  const data: SyncRequest = { cursor, deviceId, changes };
  return api.request<SyncReply>({ method: 'POST', url: '/sync', data });
}

/** Sends the outbox and pulls what is new, until neither side has anything left. */
export async function exchange(
  replica: Replica,
  { api, device, isOwn }: { api: Api; device: Device; isOwn: boolean },
): Promise<void> {
  // A pulled change may replace a record of any age, and the outbox is spread over the months.
  await replica.loadHistory();
  try {
    let more = true;
    while (!replica.isClosed && (more || replica.records.unsent.size > 0)) {
      const { cursor } = replica.progress;
      const sent = [...replica.records.unsent.values()]
        .sort(parentsFirst)
        .slice(0, CHANGES_PER_REQUEST);
      const reply = isOwn
        ? await push(api, sent, cursor, device.id)
        : await api.request<ChangePage>({
            url: `/patients/${replica.patientId}/changes`,
            params: { cursor },
          });
      if (replica.isClosed) return;
      await device.noteServerTime(reply.serverTime);
      await replica.commit(() => mergeReply(replica, { sent, reply, isOwn }));
      more = reply.more;
    }
  } catch (error) {
    // Show the pages that did arrive.
    replica.publish();
    throw error;
  }
}
