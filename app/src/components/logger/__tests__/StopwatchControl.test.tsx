import { act } from '@testing-library/react-native';
import { restAlert } from '../../../services/restAlert';
import { renderInApp } from '../../../test-utils/renderInApp';
import { StopwatchControl } from '../StopwatchControl';

afterEach(() => jest.useRealTimers());

it('beeps once as the prescribed time passes', async () => {
  jest.useFakeTimers();
  const beep = jest.spyOn(restAlert, 'beep');
  const running = { startedAt: Date.now() - 20_000, stoppedAt: null };
  await renderInApp(<StopwatchControl running={running} targetSeconds={30} />);
  act(() => jest.advanceTimersByTime(9000));
  expect(beep).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(9000));
  expect(beep).toHaveBeenCalledTimes(1);
});
