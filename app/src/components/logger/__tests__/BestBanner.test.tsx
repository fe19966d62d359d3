import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { haptics } from '../../../services/haptics';
import { logSets, selectDraft } from '../../../store/logger/workouts';
import { renderInApp } from '../../../test-utils/renderInApp';
import { BestBanner } from '../BestBanner';

afterEach(() => jest.useRealTimers());

test('bests are celebrated and spoken one at a time, in order', async () => {
  jest.useFakeTimers();
  const celebrate = jest.spyOn(haptics, 'celebrate');
  const data = { status: 'draft', startedAt: new Date().toISOString() };
  const { store } = await renderInApp(<BestBanner workoutId="workout" />, {
    records: [{ type: 'workoutLog', id: 'workout', data }],
  });
  const pushUps = reps =>
    act(() =>
      store.dispatch(
        logSets(selectDraft(store.getState()), { exerciseId: 'ex-push-up' }, [{ reps }]),
      ),
    );
  const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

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
