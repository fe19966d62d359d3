import { numberField } from '@coachfit/core';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { z } from 'zod';
import { ExpectedError } from '../../../services/errors';
import {
  DateField,
  NumberField,
  optionalTypedNumber,
  OverlayHost,
  Sheet,
  showToast,
  SubmitButton,
  Text,
  TimeField,
  typedNumber,
  useForm,
} from '..';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

const RANGE = 'Enter 20 to 400 kg.';
const weight = numberField(20, 400, RANGE);
const schema = z.object({ weight: typedNumber(weight), goal: optionalTypedNumber(weight) });

function WeightForm({ onSubmit }) {
  const form = useForm({ initialValues: { weight: '', goal: '' }, schema, onSubmit });
  return (
    <>
      <NumberField label="Weight" {...form.field('weight')} />
      <SubmitButton form={form} />
    </>
  );
}

const show = element => render(element, { wrapper: OverlayHost });
const type = text => fireEvent.changeText(screen.getByLabelText('Weight'), text);
const press = name => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

describe('a form', () => {
  test.each([
    ['', 'Enter a number.'],
    ['8o', 'Enter a number in digits, such as 12 or 12.5.'],
    ['500', RANGE],
  ])('refuses "%s" beside the field, then saves the correction', async (text, message) => {
    const save = jest.fn();
    show(<WeightForm onSubmit={save} />);
    type(text);
    expect(screen.queryByText(message)).toBeNull();
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(save).not.toHaveBeenCalled();

    type('62,5');
    expect(screen.queryByText(message)).toBeNull();
    await press('Save');
    expect(save.mock.calls[0][0]).toEqual({ weight: 62.5, goal: null });
  });

  test.each([
    [new ExpectedError('No signal.'), 'No signal.', 0],
    [new TypeError('x is undefined'), 'Something went wrong. Please try again.', 1],
  ])('explains %s and keeps what was typed', async (failure, message, reports) => {
    const report = jest.spyOn(console, 'error').mockImplementation(() => {});
    show(<WeightForm onSubmit={() => Promise.reject(failure)} />);
    type('80');
    await press('Save');
    expect(screen.getByText(message)).toBeTruthy();
    expect(screen.getByDisplayValue('80')).toBeTruthy();
    expect(report).toHaveBeenCalledTimes(reports);
  });

  test('saves once when tapped twice', async () => {
    const save = jest.fn();
    show(<WeightForm onSubmit={save} />);
    type('80');
    const button = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(save).toHaveBeenCalledTimes(1);
  });
});

describe('a sheet', () => {
  test('hides the screen behind it, and asks before typed text is lost', async () => {
    const close = jest.fn();
    show(
      <>
        <Text>Behind</Text>
        <Sheet visible title="Weigh in" onClose={close}>
          <WeightForm onSubmit={jest.fn()} />
        </Sheet>
      </>,
    );
    expect(screen.queryByText('Behind')).toBeNull();
    type('80');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByDisplayValue('80')).toBeTruthy();
    expect(close).not.toHaveBeenCalled();
    await press('Close');
    await press('Discard');
    expect(close).toHaveBeenCalledTimes(1);
  });

  test("closes alone, from the top of a stack, on Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const listeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const [closeLower, closeUpper] = [jest.fn(), jest.fn()];
    show(
      <Sheet visible title="Lower" onClose={closeLower}>
        <Sheet visible title="Upper" onClose={closeUpper} />
      </Sheet>,
    );
    await act(async () => listeners.forEach(listener => listener()));
    expect(closeUpper).toHaveBeenCalledTimes(1);
    expect(closeLower).not.toHaveBeenCalled();
  });
});

test('a toast runs its action and leaves', async () => {
  const undo = jest.fn();
  show(<Text>Screen</Text>);
  act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress: undo } }));
  await press('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

describe('date and time fields', () => {
  test("open Android's dialog within their limits and give a local day", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const change = jest.fn();
    show(<DateField label="Date" value="2026-05-01" max="2026-03-08" onChange={change} />);
    await press('Date');
    const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.calls[0];
    expect(value).toEqual(new Date(2026, 2, 8, 12));
    act(() => onValueChange({}, new Date(2026, 2, 7, 23, 30)));
    expect(change).toHaveBeenCalledWith('2026-03-07');
  });

  test('change on iOS only when Done is pressed', async () => {
    const change = jest.fn();
    show(<TimeField label="Time" value="09:00" onChange={change} />);
    await press('Time');
    fireEvent(
      screen.UNSAFE_getByType('DateTimePicker'),
      'valueChange',
      {},
      new Date(2000, 0, 1, 18, 5),
    );
    expect(change).not.toHaveBeenCalled();
    await press('Done');
    expect(change).toHaveBeenCalledWith('18:05');
  });
});
