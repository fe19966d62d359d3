import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectTrackedGoals } from '../../../store/body/goals';
import { selectRecords } from '../../../store/records/selectors';
import { renderInApp } from '../../../test-utils/renderInApp';
import { createTestStore } from '../../../test-utils/testStore';
import { FirstGoalStep } from '../FirstGoalStep';
import { GoalCelebration } from '../GoalCelebration';

const weight = value => ({
  type: 'measurement',
  id: 'weight',
  data: { metricKey: 'weight_kg', value, takenAt: '2026-01-05T07:00:00Z' },
});
const goal = (id, targetValue) => ({
  type: 'goal',
  id,
  data: { type: 'weight', startValue: 100, targetValue, startDate: '2026-01-01' },
});
function saveGoal(typed) {
  for (const [label, text] of Object.entries(typed))
    fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save goal' }));
}

it('cheers a goal as a synced reading reaches it, but not one achieved before', async () => {
  const records = [goal('old', 98), goal('new', 90), weight(95)];
  const { store } = await renderInApp(<GoalCelebration />, { records });
  expect(screen.queryByText('Goal achieved!')).toBeNull();
  await act(() => store.receive([weight(90)]));
  expect(screen.getByText(/100.0 kg to 90.0 kg/)).toBeTruthy();
});

it('stores a first goal typed in pounds as kilograms, with its start as a reading', async () => {
  const onDone = jest.fn();
  const { store } = await renderInApp(<FirstGoalStep onDone={onDone} />, {
    user: { unitSystem: 'imperial' },
  });
  saveGoal({ 'Current value': '220', 'Target value': '20' });
  await screen.findByText('Enter a weight between 44.1 and 881.8 lb.');
  saveGoal({ 'Target value': '200' });
  await waitFor(() => expect(onDone).toHaveBeenCalled());

  const startValue = expect.closeTo(99.79);
  expect(selectRecords(store.getState(), 'goal')).toMatchObject([
    { startValue, targetValue: expect.closeTo(90.72), unit: 'kg' },
  ]);
  expect(selectRecords(store.getState(), 'measurement')).toMatchObject([{ value: startValue }]);
});

it('starts from the latest reading, and refuses a target that it already meets', async () => {
  await renderInApp(<FirstGoalStep onDone={jest.fn()} />, { records: [weight(85)] });
  expect(screen.getByLabelText('Start value')).toHaveDisplayValue('85');
  saveGoal({ 'Start value': '100', 'Target value': '90' });
  expect(await screen.findByText(/You are already at 85.0 kg/)).toBeTruthy();
});

it('dates a load goal from the first set that reached it, even a first-ever one', async () => {
  const squat = (date, loadKg) => [
    {
      type: 'workoutLog',
      id: date,
      data: { date, startedAt: `${date}T09:00:00Z`, status: 'completed' },
    },
    {
      type: 'setLog',
      id: date,
      data: { workoutLogId: date, exerciseId: 'ex-squat', setIndex: 0, reps: 5, loadKg },
    },
  ];
  const aim = goal('squat', 110);
  Object.assign(aim.data, { type: 'exercise_load', metricKey: 'ex-squat' });
  const records = [aim, ...squat('2026-01-05', 110), ...squat('2026-01-12', 115)];
  const store = await createTestStore({ records });
  expect(selectTrackedGoals(store.getState(), '2026-02-01')[0].achievedOn).toBe('2026-01-05');
});
