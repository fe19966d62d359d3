import { PROVIDER_SOURCES, shiftDay } from '@coachfit/core';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { openProgram } from '../../program';
import type { TestMember } from '../../test-utils';
import { syncDueLinks } from '../providerSync';
import {
  NOW,
  PUBLIC_URL,
  startWearables,
  statusOf,
  valuesOf,
  WEBHOOK_SECRET,
  type Wearables,
} from './wearables';

let world: Wearables;
let patient: TestMember;

const daysAgo = (days: number) => `${shiftDay(NOW.slice(0, 10), -days)}T12:00:00.000Z`;

beforeEach(async () => {
  world = await startWearables();
  patient = await world.program.addPatient(undefined, { timeZone: 'America/New_York' });
});
afterEach(() => world.stop());

describe.each(PROVIDER_SOURCES)('%s', source => {
  const account = () => world.simulator[source];
  beforeEach(() => world.link(patient, source));

  test('backfills through pages, in stored units and on the right days', async () => {
    account().pageSize = 40;
    for (let day = 1; day <= 200; day++) account().add('steps', 5000 + day, daysAgo(day));
    account().add('weight_kg', 118.003, '2026-03-19T02:30:00.000Z');
    account().add('body_fat_pct', 27.4, daysAgo(2));
    account().utcOffsetSeconds = -4 * 3600;
    await world.sync();

    const readings = await patient.records('measurement');
    const find = (value: number) => readings.find(reading => reading.value === value);
    expect(readings).toHaveLength(202);
    expect(find(118.003)).toMatchObject({ metricKey: 'weight_kg', date: '2026-03-18', source });
    expect(find(27.4)).toMatchObject({ metricKey: 'body_fat_pct', date: '2026-03-18' });
    expect(find(5001)).toMatchObject({ date: '2026-03-19', takenAt: '2026-03-20T03:59:59.000Z' });
    expect(await patient.records('deviceLink')).toMatchObject([{ lastSyncAt: NOW }]);
  });

  test('a repeated provider sync adds no rows, even after a relink', async () => {
    account().add('weight_kg', 80.2);
    account().add('steps', 4000);
    const measurements = async () =>
      (await patient.pullAll()).filter(({ type }) => type === 'measurement');
    await world.sync();
    const first = await measurements();
    const { reads } = account().calls;

    await world.syncAfter(30);
    await world.link(patient, source);
    await world.sync();
    expect(account().calls.reads).toBeGreaterThan(reads * 2);
    expect(first).toHaveLength(2);
    expect(await measurements()).toEqual(first);
  });

  test('a corrected total replaces the old one, and a deleted reading stays deleted', async () => {
    const steps = account().add('steps', 17_089);
    account().add('weight_kg', 80.2);
    await world.sync();
    const readings = await patient.records('measurement');
    const { id } = readings.find(({ metricKey }) => metricKey === 'weight_kg');
    world.program.clock.advance(1000);
    await patient.push([{ type: 'measurement', id, data: null }]);

    steps.value = 8003;
    await world.syncAfter(30);
    expect(await patient.records('measurement')).toMatchObject([{ value: 8003 }]);
  });

  test('bad samples cost only themselves', async () => {
    account().rawWeights = [null, { name: 'x', weight: { weightGrams: 'heavy' } }, { grpid: 9 }];
    account().add('weight_kg', 4.5);
    account().add('weight_kg', 80);
    await world.sync();
    expect(await valuesOf(patient, 'weight_kg')).toEqual([80]);
  });

  test('refreshes a stale token once, also with two servers at work', async () => {
    const { env, clock, context } = world.program;
    const other = await openProgram({ ...env, LOG_LEVEL: 'silent' }, { now: clock.now });
    for (const round of [1, 2]) {
      account().accessTokens.clear();
      account().add('weight_kg', 80 + round);
      clock.advance(30 * 60_000);
      account().beforeRead = () => syncDueLinks(other.context);
      await Promise.all([syncDueLinks(context), syncDueLinks(context)]);
      expect(account().calls.refreshes).toBe(round);
    }
    await other.close();
    expect(await valuesOf(patient, 'weight_kg')).toEqual([81, 82]);
  });

  test('expires when the refresh is refused, until it is linked again', async () => {
    account().revokeAccess();
    await world.sync();
    await world.syncAfter(600);
    expect(await statusOf(patient, source)).toBe('expired');
    expect(account().calls.refreshes).toBe(1);

    account().add('weight_kg', 80);
    await world.link(patient, source);
    await world.sync();
    expect(await statusOf(patient, source)).toBe('linked');
    expect(await valuesOf(patient, 'weight_kg')).toEqual([80]);
  });

  test.each(['outage', 'rateLimit', 'wrongSecret'] as const)(
    'backs off and stays linked through %s',
    async trouble => {
      account().add('weight_kg', 80);
      account().accessTokens.clear();
      account().trouble = trouble;
      await world.sync();
      await world.syncAfter(15);
      expect(await statusOf(patient, source)).toBe('linked');

      account().trouble = null;
      await world.syncAfter(1.5);
      expect(account().calls.reads).toBe(0);
      await world.syncAfter(15);
      expect(await valuesOf(patient, 'weight_kg')).toEqual([80]);
    },
  );
});

describe('Fitbit', () => {
  const post = (body: unknown, authorization = WEBHOOK_SECRET) =>
    fetch(`${world.program.url}/devices/fitbit/webhook`, {
      method: 'POST',
      headers: { authorization, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  const event = (startTime: string) => ({
    data: {
      healthUserId: world.simulator.fitbit.id,
      intervals: [{ physicalTimeInterval: { startTime } }],
    },
  });
  beforeEach(() => world.link(patient, 'fitbit'));

  test('answers the verification only with the secret', async () => {
    expect((await post({ type: 'verification' })).status).toBe(201);
    expect((await post({ type: 'verification' }, '')).status).toBe(401);
  });

  test('removes what was deleted there: lately by polling, long ago on a webhook', async () => {
    const { fitbit } = world.simulator;
    for (const day of [2, 3, 60, 90]) fitbit.add('weight_kg', 80 + day, daysAgo(day));
    fitbit.add('resting_hr', 58, daysAgo(2));
    await world.sync();
    fitbit.readings = fitbit.readings.filter(({ value }) => ![82, 140].includes(value));

    await world.syncAfter(30);
    expect(await valuesOf(patient, 'weight_kg')).toEqual([83, 140, 170]);
    expect((await post([event(daysAgo(60)), 'noise', event(daysAgo(1))])).status).toBe(204);
    await world.sync();
    expect(await valuesOf(patient, 'weight_kg')).toEqual([83, 170]);
    expect(await valuesOf(patient, 'resting_hr')).toEqual([58]);
  });

  test('reads again for a webhook that came during a read', async () => {
    const { fitbit } = world.simulator;
    fitbit.beforeRead = async () => {
      if (fitbit.calls.reads !== 3) return;
      fitbit.add('weight_kg', 80);
      await post(event(NOW));
    };
    await world.sync();
    expect(await valuesOf(patient, 'weight_kg')).toEqual([80]);
  });

  test('waits as long as Google asks, webhook or not', async () => {
    const { fitbit } = world.simulator;
    fitbit.trouble = 'rateLimit';
    await world.sync();
    fitbit.trouble = null;
    await post(event(NOW));
    await world.syncAfter(9);
    expect(fitbit.calls.reads).toBe(0);
    await world.syncAfter(4);
    expect(fitbit.calls.reads).toBeGreaterThan(0);
  });
});

describe('Withings', () => {
  beforeEach(() => world.link(patient, 'withings'));

  test('subscribes at a secret address, and reads when it is called', async () => {
    const { withings } = world.simulator;
    await world.sync();
    const url = [...withings.webhookUrls][0]!.replace(PUBLIC_URL, world.program.url);
    const notify = (to: string) =>
      fetch(to, { method: 'POST', body: new URLSearchParams({ userid: withings.id, appli: '1' }) });
    withings.add('weight_kg', 80.2);
    expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
    expect((await notify(`${url}x`)).status).toBe(404);
    await world.sync();
    expect(await valuesOf(patient, 'weight_kg')).toEqual([]);

    expect((await notify(url)).status).toBe(200);
    await world.sync();
    expect(await valuesOf(patient, 'weight_kg')).toEqual([80.2]);
  });

  test('skips doubtful weigh-ins, and stores a group that is listed twice once', async () => {
    const group = (grpid: number, attrib: number, value: number) => ({
      grpid,
      attrib,
      date: Date.parse(NOW) / 1000,
      measures: [{ type: 1, value, unit: -1 }, { type: 6 }],
    });
    world.simulator.withings.rawWeights = [
      group(1, 1, 550),
      group(2, 4, 900),
      group(3, 0, 802),
      group(3, 8, 802),
    ];
    await world.sync();
    expect(await patient.records('measurement')).toMatchObject([{ value: 80.2 }]);
  });
});
