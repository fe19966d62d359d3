import { catalogueExercise } from '@coachfit/core';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { haptics } from '../../../services/haptics';
import { logSets, selectDraft } from '../../../store/logger/workouts';
import { renderInApp } from '../../../test-utils/renderInApp';
import { BestBanner } from '../BestBanner';
import { useForetellFeat } from '../feats';

afterEach(() => jest.useRealTimers());

const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

async function startWorkout(children) {
  jest.useFakeTimers();
  jest.clearAllMocks();
  const data = { status: 'draft', startedAt: new Date().toISOString() };
  const { store } = await renderInApp(<BestBanner workoutId="workout">{children}</BestBanner>, {
    records: [{ type: 'workoutLog', id: 'workout', data }],
  });
  const pushUps = reps =>
    act(() =>
      store.dispatch(
        logSets(selectDraft(store.getState()), { exerciseId: 'ex-push-up' }, [{ reps }]),
      ),
    );
  return { pushUps, celebrate: jest.spyOn(haptics, 'celebrate') };
}

test('a best that is only foretold is not celebrated, and the logged set decides', async () => {
  function Foretelling() {
    const bests = [{ kind: 'max_reps', previous: 10, value: 11 }];
    useForetellFeat({ exercise: catalogueExercise('ex-push-up'), values: { reps: 11 }, bests });
    return null;
  }
  const { pushUps, celebrate } = await startWorkout(<Foretelling />);
  await pushUps(10);
  await pass(60_000);
  expect(screen.getByText('10 reps → 11 reps', { includeHiddenElements: true })).not.toBeVisible();
  expect(celebrate).not.toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  await pushUps(14);
  await pass(4000);
  expect(screen.getByText('10 reps → 14 reps')).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

test('bests are celebrated and spoken one at a time, in order', async () => {
  const { pushUps, celebrate } = await startWorkout();
  await pushUps(10);
  expect(screen.queryByText('New personal best')).toBeNull();
  for (const reps of [12, 12, 15]) await pushUps(reps);
  expect(screen.getByText('10 reps → 12 reps')).toBeTruthy();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'New personal best. Push-Up. Most reps 12 reps, was 10 reps, +2 reps',
  );
  await pass(2000);
  expect(screen.getByText('12 reps → 15 reps')).toBeTruthy();
  await pass(6000);
  expect(screen.queryByText('New personal best')).toBeNull();
  expect(celebrate).toHaveBeenCalledTimes(2);
});
