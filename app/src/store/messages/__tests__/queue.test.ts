import notifee from '@notifee/react-native';
import { createTestStore } from '../../../test-utils/testStore';
import { announceMessage } from '../announce';
import { messageQueue, queueMessage } from '../outbox';

beforeEach(() => jest.clearAllMocks());

test('client ids keep their order when the clock has been set back', async () => {
  const store = await createTestStore();
  const fromTheFuture = { clientId: '0fffffff-ffff-7000-8000-000000000000' };
  await store.dispatch(messageQueue.set([fromTheFuture]));
  for (const body of ['a', 'b', 'c']) await store.dispatch(queueMessage({}, { body }));

  const ids = messageQueue.select(store.getState()).map(({ clientId }) => clientId);
  expect(ids).toHaveLength(4);
  expect(ids).toEqual([...ids].sort());
});

test.each([
  [true, 2],
  [false, 0],
])('with message notifications %s, two messages make %i', async (notifyMessages, count) => {
  const store = await createTestStore({ user: { notifyMessages } });
  for (const minute of ['00', '00', '05']) {
    await store.dispatch(announceMessage(`2027-01-06T12:${minute}:00.000Z`));
  }
  expect(notifee.displayNotification).toHaveBeenCalledTimes(count);
});
