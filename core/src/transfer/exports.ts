export const CSV_EXPORTS = ['workouts', 'bests', 'food', 'measurements'] as const;
export type CsvExport = (typeof CSV_EXPORTS)[number];
