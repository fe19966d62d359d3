import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectMetricHistory } from '../../../store/body/selectors';
import { renderInApp } from '../../../test-utils/renderInApp';
import { ReadingSheet } from '../ReadingSheet';

const synced = {
  metricKey: 'weight_kg',
  value: 80.2,
  date: '2026-01-05',
  takenAt: '2026-01-05T20:00:00.000Z',
  source: 'withings',
  externalId: 'w1',
};
const records = [{ type: 'measurement', id: 'scale', data: synced }];

async function open(props = {}) {
  const onClose = jest.fn();
  const { store } = await renderInApp(<ReadingSheet visible onClose={onClose} {...props} />, {
    records,
  });
  return { store, onClose, weights: () => selectMetricHistory(store.getState(), 'weight_kg') };
}
function saveWeight(typed) {
  fireEvent.changeText(screen.getByLabelText('Weight'), typed);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it("turns an edit of a device's reading into a manual one that counts beside it", async () => {
  const { onClose, weights } = await open({ editing: { ...synced, id: 'scale' } });
  saveWeight('80');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(weights().days).toMatchObject([
    {
      date: '2026-01-05',
      counted: { value: 80, source: 'manual', externalId: null },
      others: [synced],
    },
  ]);
});

it('saves a surprising value only once it is confirmed', async () => {
  const { onClose, weights } = await open();
  saveWeight('185');
  const keep = await screen.findByRole('button', { name: 'Yes, save it' });
  expect(weights().readings).toHaveLength(1);
  fireEvent.press(keep);
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(weights().readings.map(({ value }) => value)).toContain(185);
});

it('asks for a value rather than saving nothing', async () => {
  const { onClose } = await open();
  saveWeight(' ');
  expect(await screen.findByText('Enter at least one value.')).toBeTruthy();
  expect(onClose).not.toHaveBeenCalled();
});

it('keeps what was typed when the phone cannot store it', async () => {
  const { store, onClose, weights } = await open();
  store.device.diskFull = true;
  saveWeight('81');
  await screen.findByText(/could not be saved/);
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('81');
  expect(weights().readings).toHaveLength(1);
  expect(onClose).not.toHaveBeenCalled();
});
