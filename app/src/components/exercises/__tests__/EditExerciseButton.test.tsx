import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectRecords } from '../../../store/records/selectors';
import { renderInApp } from '../../../test-utils/renderInApp';
import { EditExerciseButton } from '../EditExerciseButton';

const show = createdBy =>
  renderInApp(<EditExerciseButton exerciseId="own" />, {
    records: [
      { type: 'exercise', id: 'own', data: { name: 'Band dpi', metric: 'reps', createdBy } },
    ],
  });

it('renames an exercise that the patient added, and marks it assisted', async () => {
  const { store } = await show('patient-1');
  fireEvent.press(screen.getByRole('button', { name: 'Edit exercise' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Band dip');
  fireEvent.press(screen.getByRole('radio', { name: 'Assisted reps' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save exercise' }));
  await waitFor(() =>
    expect(selectRecords(store.getState(), 'exercise')).toMatchObject([
      { name: 'Band dip', metric: 'reps', isAssisted: true },
    ]),
  );
});

it("leaves a coach's exercise alone", async () => {
  await show('coach-1');
  expect(screen.queryByRole('button', { name: 'Edit exercise' })).toBeNull();
});
