export const chart = {
  empty: 'Nothing recorded in this period',
  hint: 'Drag to read a day',
  above: '{{label}} ↑',
  below: '{{label}} ↓',
  period: 'Period',
  periods: {
    week: 'Week',
    month: 'Month',
    quarter: '3 months',
    halfYear: '6 months',
    year: 'Year',
    all: 'All time',
  },
  shortPeriods: { week: '1W', month: '1M', quarter: '3M', halfYear: '6M', year: '1Y', all: 'All' },
} as const;
