export const schedule = {
  title: 'Schedule',
  nothingToday: 'Nothing scheduled today',
} as const;
