// The whole app on a phone's code paths, against the real demo server. It runs once for each phone.
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import WebSocket from 'ws';
import { navigationRef } from '../navigation/navigate';
import { selectHistoryReady, selectRecords } from '../store/records/selectors';
import { signOut } from '../store/session/lifecycle';
import { startDemoServer } from '../test-utils/demoServer';
import { fakeNotifee } from '../test-utils/fakeNotifee';
import { nativeFaults } from '../test-utils/nativeFaults';
import { localDay } from '../utils/useClock';

// Metro resolves `import()` inside the bundle. Jest cannot.
jest.mock('../services/foodTable', () => ({
  loadFoodTable: async () => require('@coachfit/core/foods'),
}));
configure({ asyncUtilTimeout: 20_000 });

let server, App, appStore, complaints, backHandlers;

beforeAll(async () => {
  server = await startDemoServer();
  jest.doMock('../services/config', () => ({ SERVER_URL: server.url }));
  // Replies arrive when they do, outside `act`.
  Object.assign(globalThis, { WebSocket, IS_REACT_ACT_ENVIRONMENT: false });
  require('../background');
  ({ App } = require('../App'));
  ({ appStore } = require('../store/appStore'));
});
afterAll(() => server?.stop());

beforeEach(() => {
  fakeNotifee(Platform.OS);
  complaints = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  }
  backHandlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    backHandlers.unshift(handler);
    return { remove: () => (backHandlers = backHandlers.filter(other => other !== handler)) };
  });
  render(<App />);
});
afterEach(() => act(() => appStore.dispatch(signOut('asked'))));

const records = type => selectRecords(appStore.getState(), type);
const isFetching = () =>
  Object.values(appStore.getState().server.queries).some(query => query.status === 'pending');

/** Waits for what is on screen to load, draws its charts, and fails on anything a phone would. */
async function look() {
  await waitFor(() => expect(isFetching()).toBe(false), { interval: 10 });
  for (const chart of screen.queryAllByTestId('chart')) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 326, height: 200 } } });
  }
  expect([...complaints, ...nativeFaults(screen.toJSON())]).toEqual([]);
}

async function tap(name) {
  const find = () => [...screen.queryAllByLabelText(name), ...screen.queryAllByText(name)];
  await waitFor(() => expect(find()).not.toHaveLength(0), { interval: 10 });
  await act(async () => void fireEvent.press(find().at(-1)));
  await look();
}

async function tapEach(...names) {
  for (const name of names) await tap(name);
}

/** Android's back button, or the control that an iPhone has in its place. */
async function goBack(control) {
  if (Platform.OS === 'ios') return tap(control);
  await act(async () => expect(backHandlers.some(handler => handler())).toBe(true));
  await look();
}

async function visit(name, params, whileThere) {
  await act(async () => navigationRef.navigate(name, params));
  expect(navigationRef.getCurrentRoute().name).toBe(name);
  await look();
  await whileThere?.();
  await goBack('Back');
}

async function openSheet(name) {
  await tap(name);
  expect(screen.getByLabelText('Close')).toBeOnTheScreen();
  await goBack('Close');
  expect(screen.queryByLabelText('Close')).toBeNull();
}

const signInAs = name => tapEach(`${name} (sample)`, 'Use this code');
const historyLoaded = () =>
  waitFor(() => expect(selectHistoryReady(appStore.getState())).toBe(true));

test('a new patient can step back through sign-in and onboarding', async () => {
  await tap('Noor (sample)');
  await screen.findByText('Check your e-mail');
  await goBack('Change e-mail');
  await signInAs('Noor');
  await tap('Continue');
  await screen.findByText('A first goal');
  await goBack('Back');
  expect(screen.getByText('About you')).toBeOnTheScreen();
});

test("a patient's screens all draw", async () => {
  await signInAs('Alex');
  await historyLoaded();
  await tapEach('Train', 'History', 'Bests', 'Nutrition', 'Messages', 'Progress');
  await openSheet('Add measurement');
  await tap('Goals');
  await openSheet('Add goal');
  await tap('Photos');
  await openSheet('Add photo');

  const workoutId = records('workoutLog').find(({ status }) => status === 'completed').id;
  const date = localDay();
  await visit('WorkoutDetail', { planDayId: records('planDay')[0].id });
  await visit('PastWorkout', { workoutId });
  await visit('WorkoutSummary', { workoutId });
  await visit('Logger', { workoutId });
  await visit('ExerciseHistory', { exerciseId: records('setLog')[0].exerciseId });
  await visit('Metric', { metricKey: 'weight_kg' }, () => {
    expect(screen.getByRole('adjustable').findAllByType('Canvas')).toHaveLength(1);
  });
  await visit('AddFood', { date, meal: 'lunch' }, async () => {
    fireEvent.changeText(screen.getByPlaceholderText(/^Search/), 'mango');
    expect(await screen.findAllByText(/^Mango/)).not.toHaveLength(0);
    await look();
  });
  await visit('FoodDay', { date: records('foodEntry')[0].date });
  await visit('SavedMeal', {});
  for (const name of ['BestsTimeline', 'CompareDates', 'ComparePhotos', 'NutritionTargets']) {
    await visit(name);
  }
  for (const name of ['Schedule', 'Conversations', 'Community', 'Settings', 'Import']) {
    await visit(name);
  }
});

test('a patient logs a set, and leaving the logger keeps the workout', async () => {
  await signInAs('Jordan');
  await historyLoaded();
  const setCount = records('setLog').length;
  await tap('Start workout');
  await screen.findByText('Log set 1');
  await openSheet(/^Reps: /);
  await openSheet('Add exercise');
  await tap('Log set 1');
  await waitFor(() => expect(records('setLog')).toHaveLength(setCount + 1));
  await goBack('Back, keeping the workout open');
  await tap(/^Resume/);
  expect(await screen.findByText('Log set 2')).toBeOnTheScreen();
});

test("a coach's screens all draw", async () => {
  await signInAs('Casey');
  await tapEach('Inbox', 'Moderation', 'Clients', 'Alex (sample)');
  await historyLoaded();
  await tapEach('Bests', 'Nutrition', 'Measurements', 'Goals', 'Photos', 'Schedule');
  await tapEach('Plans', 'Edit plan');
  await goBack('Back');
  await visit('ClientProfile');
  await visit('NutritionTargets');
  await visit('Chat', { patientId: appStore.getState().session.client.id });
  await visit('Settings');
});
