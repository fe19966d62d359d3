import { deviceReadingIds, type DeviceSeries, deviceWrites, shiftDay } from '@coachfit/core';
import { ExpectedError } from '../../services/errors';
import { healthStore } from '../../services/healthStore';
import type { HealthStore } from '../../services/healthStoreKit';
import { localDay } from '../../utils/useClock';
import type { AppThunk } from '../createStore';
import { loadHistory, saveRecords } from '../records/saveRecords';
import { selectCaughtUp, selectRecords } from '../records/selectors';
import { selectUser } from '../session/selectors';
import { syncNow } from '../sync/syncNow';
import { linkPath } from './api';
import { healthLink, type HealthLink, isReading, UNLINKED } from './healthLink';

const SOURCE = 'health_store';
/** Watches hand their data over late, and people correct it, so recent days are read again. */
const REREAD_DAYS = 14;

async function readStore(store: HealthStore, link: HealthLink, onError: (error: unknown) => void) {
  const metrics = await store.permittedMetrics();
  const read: DeviceSeries[] = [];
  for (const metricKey of metrics) {
    // A metric that gave nothing last time may have been allowed since, with all its history.
    const from =
      link.lastSyncAt && link.seenIds[metricKey]?.length
        ? shiftDay(localDay(link.lastSyncAt), -REREAD_DAYS)
        : shiftDay(localDay(), -store.backfillDays);
    await store.read(metricKey, from).then(({ samples, isWhole }) => {
      read.push({ metricKey, origin: store.kind, samples, ...(isWhole && { completeFrom: from }) });
    }, onError);
  }

  let outcome: HealthLink['outcome'] = 'nothing';
  if (metrics.length === 0) outcome = 'notPermitted';
  else if (read.length < metrics.length) outcome = 'failed';
  else if (read.some(({ samples }) => samples.some(({ value }) => value > 0))) outcome = 'readings';
  return { read, outcome };
}

const saveReadings =
  (read: DeviceSeries[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { account }) => {
    const state = getState();
    const user = selectUser(state);
    if (!user) return;
    const stored = selectRecords(state, 'measurement').filter(({ source }) => source === SOURCE);
    const holdings = {
      source: SOURCE,
      stored,
      timeZone: user.timeZone,
      today: localDay(),
    } as const;
    const seenIds = new Set(Object.values(healthLink.select(state).seenIds).flat());

    const writes = deviceWrites(read, holdings).filter(({ id, data }) => {
      // What another phone read is not in this phone's store, and has not been deleted.
      if (!data) return seenIds.has(id);
      // Once the patient has deleted a reading or made it their own, it is left alone.
      const held = account.ownReplica.records.find('measurement', id);
      return !held || (held.value && 'source' in held.value && held.value.source === SOURCE);
    });
    if (writes.length > 0) await dispatch(saveRecords(writes));
  };

const importReadings =
  (store: HealthStore): AppThunk<Promise<void>> =>
  async (dispatch, getState, { account, reportError }) => {
    // Without all that is already held, every sample would look new.
    if (!selectCaughtUp(getState()) && !(await dispatch(syncNow()))) return;
    await dispatch(loadHistory());
    const { read, outcome } = await readStore(store, healthLink.select(getState()), reportError);
    if (account.isClosed || !healthLink.select(getState()).isLinked) return;

    await dispatch(saveReadings(read));
    const seenIds = Object.fromEntries(
      read.map(series => [series.metricKey, deviceReadingIds(SOURCE, series)]),
    );
    const isSynced = outcome === 'readings' || outcome === 'nothing';
    await dispatch(
      healthLink.update(link =>
        link.isLinked
          ? {
              ...link,
              outcome,
              seenIds: { ...link.seenIds, ...seenIds },
              lastSyncAt: isSynced ? new Date().toISOString() : link.lastSyncAt,
            }
          : link,
      ),
    );
  };

/** With no signal this waits for the next refresh, so linking and unlinking work offline. */
const reportLink =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api, reportError }) => {
    const link = healthLink.select(getState());
    const reportedAsLinked = isReading(link);
    if (reportedAsLinked === link.reportedAsLinked) return;
    try {
      await api.request({ method: reportedAsLinked ? 'POST' : 'DELETE', url: linkPath(SOURCE) });
      await dispatch(healthLink.update(current => ({ ...current, reportedAsLinked })));
    } catch (error) {
      reportError(error);
    }
  };

export const refreshHealthStore = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (healthStore && healthLink.select(getState()).isLinked) {
    await dispatch(importReadings(healthStore));
  }
  await dispatch(reportLink());
};

export const linkHealthStore = (): AppThunk<Promise<void>> => async dispatch => {
  if (!(await healthStore?.requestAccess())) {
    throw new ExpectedError('This phone’s health app is missing or needs an update.');
  }
  await dispatch(healthLink.update(link => ({ ...link, isLinked: true })));
  await dispatch(refreshHealthStore());
};

export const unlinkHealthStore = (): AppThunk<Promise<void>> => async dispatch => {
  await dispatch(healthLink.update(link => ({ ...link, ...UNLINKED })));
  await dispatch(reportLink());
};
