import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../../test-utils/renderInApp';
import { TimeChart } from '..';

const points = [
  { date: '2026-06-02', value: 82 },
  { date: '2026-06-20', value: 80 },
];

async function show(from) {
  const series = [{ kind: 'line', color: '#112233', points }];
  const readDay = date => ({ value: `${points.find(point => point.date === date).value} kg` });
  await renderInApp(
    <TimeChart
      from={from}
      to="2026-06-30"
      series={series}
      summary="Weight fell"
      readDay={readDay}
    />,
  );
  fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: { width: 320 } } });
}

it('lets a screen reader step through the days, without drawing the canvas again', async () => {
  await show('2026-06-01');
  const slider = () => screen.getByRole('adjustable', { name: 'Weight fell' });
  const drawing = () => screen.UNSAFE_getByType('Canvas').props.children;
  const swipe = actionName =>
    fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName } });
  const drawn = drawing();
  expect(slider()).toHaveAccessibilityValue({ text: 'Jun 20, 2026, 80 kg' });

  swipe('decrement');
  swipe('decrement');
  expect(slider()).toHaveAccessibilityValue({ text: 'Jun 2, 2026, 82 kg' });
  expect(drawing()).toBe(drawn);
});

it('says so when a period has nothing to read', async () => {
  await show('2026-06-24');
  expect(screen.getByText('Nothing recorded in this period')).toBeTruthy();
  expect(screen.queryByRole('adjustable')).toBeNull();
});
