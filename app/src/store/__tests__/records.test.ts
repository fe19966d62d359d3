import { createTestStore } from '../../test-utils/testStore';
import { defineKeptValue } from '../keptValues';
import { loadHistory, saveRecords } from '../records/saveRecords';
import {
  createRecordIndex,
  selectHistoryReady,
  selectRecord,
  selectRecords,
  selectUnsentCount,
} from '../records/selectors';
import { signOut } from '../session/lifecycle';

const food = (id, date, more = {}) => ({
  type: 'foodEntry',
  id,
  data: { date, meal: 'lunch', name: id, amount: 1, unit: 'serving', kcal: 100, ...more },
});
const ids = store =>
  selectRecords(store.getState(), 'foodEntry')
    .map(entry => entry.id)
    .sort();
const shards = keys => keys.filter(key => key.includes('foodEntry')).map(key => key.slice(-7));

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-06T12:00:00Z')));
afterEach(() => jest.restoreAllMocks());

test('a saved record and its outbox entry survive a restart', async () => {
  const store = await createTestStore();
  await store.dispatch(saveRecords([food('soup', '2027-01-06')]));

  const restarted = await createTestStore({ device: store.device });
  expect(ids(restarted)).toEqual(['soup']);
  expect(selectUnsentCount(restarted.getState())).toBe(1);
});

test('start-up reads only recent months, and a save writes only its own', async () => {
  const { device } = await createTestStore({
    records: [food('old', '2023-05-01'), food('recent', '2026-12-01')],
  });
  device.reads.length = device.writes.length = 0;

  const store = await createTestStore({ device });
  expect(shards(device.reads)).toEqual(['2026-12']);
  expect(selectHistoryReady(store.getState())).toBe(false);

  await store.dispatch(saveRecords([food('new', '2027-01-06')]));
  expect(shards(device.writes)).toEqual(['2027-01']);

  await store.dispatch(loadHistory());
  expect(ids(store)).toEqual(['new', 'old', 'recent']);
  expect(selectHistoryReady(store.getState())).toBe(true);
});

test('back-dating into a month that is not loaded yet keeps that month whole', async () => {
  const { device } = await createTestStore({
    records: [food('old', '2023-05-01'), food('moved', '2027-01-05')],
  });
  const store = await createTestStore({ device });
  await store.dispatch(saveRecords([food('moved', '2023-05-02')]));

  const restarted = await createTestStore({ device });
  await restarted.dispatch(loadHistory());
  expect(ids(restarted)).toEqual(['moved', 'old']);
  expect(selectRecord(restarted.getState(), 'foodEntry', 'moved').date).toBe('2023-05-02');
});

test('a failed write is thrown, shows nothing as saved, and does not block the next', async () => {
  const store = await createTestStore();
  store.device.diskFull = true;
  await expect(store.dispatch(saveRecords([food('lost', '2027-01-06')]))).rejects.toThrow(
    'could not be saved on your phone',
  );
  expect(ids(store)).toEqual([]);

  store.device.diskFull = false;
  await store.dispatch(saveRecords([food('kept', '2027-01-06')]));
  expect(ids(store)).toEqual(['kept']);
});

test('what is shown first comes after storage, and cannot keep a record from the screens', async () => {
  const store = await createTestStore();
  const seen = [];
  async function showFirst() {
    seen.push({ stored: ids(await createTestStore({ device: store.device })), known: ids(store) });
    throw new Error('Not drawn');
  }
  const save = id => store.dispatch(saveRecords([food(id, '2027-01-06')], showFirst));

  store.device.diskFull = true;
  await expect(save('lost')).rejects.toThrow('could not be saved');
  store.device.diskFull = false;
  await expect(save('kept')).rejects.toThrow('Not drawn');
  expect(seen).toEqual([{ stored: ['kept'], known: [] }]);
  expect(ids(store)).toEqual(['kept']);
});

test('one invalid record refuses the whole save with its own message', async () => {
  const store = await createTestStore();
  const writes = [food('fine', '2027-01-06'), food('huge', '2027-01-06', { kcal: 5001 })];
  await expect(store.dispatch(saveRecords(writes))).rejects.toThrow('5,000 kcal');
  expect(ids(store)).toEqual([]);
});

test('a save returns the writes that undo it', async () => {
  const store = await createTestStore({ records: [food('a', '2027-01-06')] });
  const undo = await store.dispatch(
    saveRecords([{ type: 'foodEntry', id: 'a', data: null }, food('b', '2027-01-06')]),
  );
  expect(ids(store)).toEqual(['b']);
  await store.dispatch(saveRecords(undo));
  expect(ids(store)).toEqual(['a']);
});

test('an index keeps the groups that a write did not touch', async () => {
  const selectDay = createRecordIndex('foodEntry', entry => entry.date);
  const store = await createTestStore({
    records: [food('a', '2027-01-05'), food('b', '2027-01-06')],
  });
  const before = selectDay(store.getState(), '2027-01-05');
  await store.dispatch(saveRecords([food('c', '2027-01-06')]));
  expect(selectDay(store.getState(), '2027-01-05')).toBe(before);
  expect(selectDay(store.getState(), '2027-01-06')).toHaveLength(2);
});

test('a group that spans months changes only with its own records, old or new', async () => {
  const selectMeal = createRecordIndex('foodEntry', entry => entry.meal);
  const store = await createTestStore({
    records: [food('a', '2026-11-20'), food('b', '2026-12-20')],
  });
  const lunches = () => selectMeal(store.getState(), 'lunch');
  const before = lunches();
  for (const date of ['2026-12-21', '2026-11-21', '2027-01-06']) {
    await store.dispatch(saveRecords([food(date, date, { meal: 'dinner' })]));
    expect(lunches()).toBe(before);
  }
  await store.dispatch(saveRecords([food('a', '2026-11-20', { kcal: 250 })]));
  await store.dispatch(saveRecords([food('c', '2027-01-06', { kcal: 50 })]));
  expect(lunches().map(({ kcal }) => kcal)).toEqual([250, 100, 50]);
});

test('an index is in order of months, though the older ones are read last', async () => {
  const selectMeal = createRecordIndex('foodEntry', entry => entry.meal);
  const { device } = await createTestStore({
    records: [food('recent', '2027-01-05'), food('old', '2023-05-01')],
  });
  const store = await createTestStore({ device });
  await store.dispatch(loadHistory());
  await store.dispatch(saveRecords([food('new', '2027-01-06')]));
  expect(selectMeal(store.getState(), 'lunch').map(({ id }) => id)).toEqual([
    'old',
    'recent',
    'new',
  ]);
});

describe('signing out', () => {
  const queue = defineKeptValue('queue', null, { outlivesSignOut: true });
  const timer = defineKeptValue('timer', null);

  async function storedAfter(reason) {
    const store = await createTestStore({ records: [food('synced-soup', '2027-01-06')] });
    await store.dispatch(saveRecords([food('unsent-soup', '2027-01-06')]));
    await store.dispatch(queue.set('unsent-message'));
    await store.dispatch(timer.set('running-timer'));
    await store.dispatch(signOut(reason));
    expect(store.getState()).toMatchObject({ records: {}, kept: {}, session: { user: null } });
    expect(await store.device.vault.read()).toBeNull();
    return [...store.device.items.values()].join();
  }

  test('keeps only what has not reached the server', async () => {
    const stored = await storedAfter('asked');
    expect(stored).toMatch(/unsent-soup.*unsent-message|unsent-message.*unsent-soup/);
    expect(stored).not.toMatch(/synced-soup|running-timer|patient@example/);
  });

  test('after deleting the account keeps nothing', async () => {
    expect(await storedAfter('accountDeleted')).not.toMatch(/soup|message|timer|patient/);
  });
});
