import { PROVIDER_SOURCES } from '@coachfit/core';
import axios from 'axios';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { findMember } from '../../auth/members';
import { inTransaction } from '../../db/transactions';
import { startProgram, type TestMember } from '../../test-utils';
import { devices } from '..';
import { ACTIVITY_SCOPE, BODY_SCOPE } from '../providers/fitbitShapes';
import { NOW, startWearables, statusOf, valuesOf, type Wearables } from './wearables';

let world: Wearables;
let patient: TestMember;

beforeEach(async () => {
  world = await startWearables();
  patient = await world.program.addPatient();
});
afterEach(() => world.stop());

describe.each(PROVIDER_SOURCES)('%s', source => {
  const account = () => world.simulator[source];
  const revoke = () => world.program.runJob('revokeDevices');
  const confirm = (ticket, member = patient) => member.post(`/devices/${source}/confirm`, ticket);

  test('links once per state, and keeps tokens out of the database and the log', async () => {
    const { program } = world;
    expect((await program.stranger.request('HEAD', `/devices/${source}/callback`)).status).toBe(
      200,
    );
    const ticket = await world.ticketFor(patient, source);
    expect((await confirm(ticket)).status).toBe(204);
    expect(await statusOf(patient, source)).toBe('linked');
    expect((await confirm(ticket)).body.message).toContain('out of date');

    const grants = await program.context.db.selectFrom('deviceGrants').selectAll().execute();
    expect(grants).toHaveLength(1);
    const kept = JSON.stringify([grants, program.logs, await patient.pullAll()]);
    for (const secret of [...account().accessTokens, ...account().refreshTokens, account().id]) {
      expect(kept).not.toContain(secret);
    }
  });

  test.each(['/link', ''])('a bare axios links, and unlinks at /devices/{source}%s', async end => {
    const client = axios.create({
      baseURL: `${world.program.url}/devices`,
      headers: { authorization: `Bearer ${patient.tokens.accessToken}` },
      proxy: false,
    });
    expect((await client.post(`/${source}/link`)).data.authorizeUrl).toContain('state=');
    await world.link(patient, source);
    await client.delete(`/${source}${end}`);
    expect(await statusOf(patient, source)).toBe('revoked');
  });

  test('a consent address that is passed on links nobody', async () => {
    const opener = await world.program.addPatient();
    const ticket = await world.ticketFor(patient, source);
    expect(await statusOf(patient, source)).toBeUndefined();
    expect((await confirm(ticket, opener)).body.message).toContain('started by somebody else');
    expect((await confirm(ticket)).status).toBe(400);
    expect([await patient.pullAll(), await opener.pullAll()]).toEqual([[], []]);
    expect(account().refreshTokens.size).toBe(0);
  });

  test('does not link after a refusal, an outage, ten minutes or an unlink', async () => {
    const { stranger, clock } = world.program;
    const denied = await stranger.get(await world.consent(patient, source, 'Deny'));
    expect(denied.body).toContain('Nothing was shared');

    account().trouble = 'outage';
    expect((await world.link(patient, source)).body.message).toContain('could not finish');
    account().trouble = null;

    const late = await world.ticketFor(patient, source);
    clock.advance(10 * 60_000);
    expect((await confirm(late)).status).toBe(400);

    const withdrawn = await world.ticketFor(patient, source);
    await patient.delete(`/devices/${source}/link`);
    expect((await confirm(withdrawn)).status).toBe(400);
    expect(await statusOf(patient, source)).toBeUndefined();
  });

  test('unlinking keeps old readings, takes no new ones, and revokes despite an outage', async () => {
    account().add('weight_kg', 80);
    await world.link(patient, source);
    await world.sync();
    account().trouble = 'outage';
    expect((await patient.delete(`/devices/${source}/link`)).status).toBe(204);
    await revoke();
    expect(account().refreshTokens.size).toBe(1);

    account().trouble = null;
    account().add('weight_kg', 81);
    await world.syncAfter(60);
    await revoke();
    expect(await statusOf(patient, source)).toBe('revoked');
    expect(await valuesOf(patient, 'weight_kg')).toEqual([80]);
    expect(account().refreshTokens.size).toBe(0);
    const waiting = world.program.context.db.selectFrom('deviceRevocations').selectAll();
    expect(await waiting.execute()).toEqual([]);
  });

  test.each(['first', 'last'])('unlinking stops a sync in its %s request', async moment => {
    account().add('weight_kg', 80);
    await world.link(patient, source);
    const stopAt = moment === 'first' ? 1 : { fitbit: 8, withings: 2 }[source];
    account().beforeRead = async () =>
      account().calls.reads === stopAt && patient.delete(`/devices/${source}/link`);
    await world.sync();
    expect(account().calls.reads).toBe(stopAt);
    expect(await patient.records('measurement')).toEqual([]);
    expect(await statusOf(patient, source)).toBe('revoked');
  });

  test('a quick relink is not undone by the revocation before it', async () => {
    await world.link(patient, source);
    await patient.delete(`/devices/${source}/link`);
    await world.link(patient, source);
    await revoke();
    account().add('weight_kg', 80);
    await world.sync();
    expect(await valuesOf(patient, 'weight_kg')).toEqual([80]);
  });

  test.each(['accountDeleted', 'enrolmentEnded'] as const)('revokes on %s', async reason => {
    await world.link(patient, source);
    const { context } = world.program;
    const member = (await findMember(context.db, patient.id))!;
    await inTransaction(context.db, tx =>
      devices.onMemberLeaving!(context, tx, { member, reason }),
    );
    await revoke();
    expect(account().refreshTokens.size).toBe(0);
    expect(await context.db.selectFrom('deviceGrants').selectAll().execute()).toEqual([]);
  });
});

test('Fitbit reads what was ticked, and explains when nothing was', async () => {
  const { fitbit } = world.simulator;
  fitbit.add('weight_kg', 80);
  fitbit.add('steps', 5000);
  fitbit.withheldScopes = [BODY_SCOPE, ACTIVITY_SCOPE];
  expect((await world.link(patient, 'fitbit')).body.message).toContain('tick the data to share');

  fitbit.withheldScopes = [BODY_SCOPE];
  await world.link(patient, 'fitbit');
  await world.sync();
  expect(await patient.records('measurement')).toMatchObject([{ metricKey: 'steps' }]);
});

test('the health store links without a page, and has synced when its readings arrive', async () => {
  expect((await patient.post('/devices/health_store/link')).body).toEqual({ authorizeUrl: null });
  const data = { metricKey: 'weight_kg', value: 80, takenAt: NOW, source: 'health_store' };
  await patient.push([{ type: 'measurement', id: 'one', data }]);
  expect(await patient.records('deviceLink')).toMatchObject([
    { status: 'linked', lastSyncAt: NOW },
  ]);
  await patient.delete('/devices/health_store/link');
  expect(await statusOf(patient, 'health_store')).toBe('revoked');
});

test('only patients link, and only what the program has set up', async () => {
  const coach = await world.program.addCoach();
  expect((await coach.post('/devices/fitbit/link')).status).toBe(403);
  expect((await patient.post('/devices/garmin/link')).body.message).toMatch(/not a device/);

  await world.program.restart(() =>
    Object.assign(world.program.env, { FITBIT_CLIENT_ID: '', FITBIT_CLIENT_SECRET: '' }),
  );
  expect((await patient.get('/devices')).body).toEqual({
    providers: ['withings'],
    simulated: false,
  });
  expect((await patient.post('/devices/fitbit/link')).body.message).toMatch(/not set up/);
});

test('half of a provider’s settings stops the start', async () => {
  await expect(startProgram({ env: { WITHINGS_CLIENT_ID: 'id' } })).rejects.toThrow(
    'WITHINGS_CLIENT_ID and WITHINGS_CLIENT_SECRET must be set together',
  );
});

test('the demo uses its own simulators, whatever is set', async () => {
  const demo = await startWearables({ demo: true });
  try {
    const member = await demo.program.addPatient();
    expect((await member.get('/devices')).body.simulated).toBe(true);
    await demo.link(member, 'fitbit');
    await demo.sync();
    expect(await valuesOf(member, 'steps')).toHaveLength(30);
    expect(demo.simulator.fitbit.calls.reads).toBe(0);
  } finally {
    await demo.stop();
  }
});
