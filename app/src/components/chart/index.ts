export { PeriodPicker } from './PeriodPicker';
export { type Period, periodStart } from './periods';
export { Sparkline } from './Sparkline';
export { TimeChart } from './TimeChart';
export type { ChartPoint, ChartSeries } from './types';
