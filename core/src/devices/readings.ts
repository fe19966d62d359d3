import type { z } from 'zod';
import type { MetricKey } from '../body/metrics';
import { type Measurement, measurementSchema } from '../body/records';
import { dayAt, idField, instantAt, shiftDay } from '../common';
import type { RecordWrite } from '../sync/recordTypes';
import type { DeviceSource } from './records';

export const DEVICE_METRICS = ['weight_kg', 'body_fat_pct', 'resting_hr', 'steps'] as const;
export type DeviceMetric = (typeof DEVICE_METRICS)[number];

/** One value from a device, in stored units. */
export type DeviceSample =
  /** A single measurement. Its `date` is given where the device knows its own time zone. */
  | { id: string; value: number; takenAt: string; date?: string }
  /** A figure for a whole day, such as its steps. */
  | { value: number; date: string };

/** What one read of a device returned for one metric. */
export interface DeviceSeries {
  metricKey: MetricKey;
  /** The account or store that was read. It keeps their ids apart. */
  origin: string;
  samples: DeviceSample[];
  /** The read began on this day and left nothing out, so whatever is missing was deleted. */
  completeFrom?: string;
}

/** The items that `schema` can read. One bad item costs only itself. */
export function readEach<Item>(schema: z.ZodType<Item>, items: readonly unknown[]) {
  const readable = items.flatMap(item => {
    const parsed = schema.safeParse(item);
    return parsed.success ? [parsed.data] : [];
  });
  return { readable, isWhole: readable.length === items.length };
}

/** The day that clocks showed at `instant`, where they ran `offsetSeconds` ahead of UTC. */
export const dayAtOffset = (instant: string, offsetSeconds: number): string =>
  new Date(Date.parse(instant) + offsetSeconds * 1000).toISOString().slice(0, 10);

const idPrefixOf = ({ origin, metricKey }: DeviceSeries) => `${origin}:${metricKey}:`;

const externalIdOf = (series: DeviceSeries, sample: DeviceSample): string =>
  idPrefixOf(series) + ('id' in sample ? sample.id : sample.date);

/** The same on every phone and server, so that reading a sample twice cannot make two records. */
const deviceReadingId = (source: DeviceSource, externalId: string) => `${source}:${externalId}`;

export const deviceReadingIds = (source: DeviceSource, series: DeviceSeries): string[] =>
  series.samples.map(sample => deviceReadingId(source, externalIdOf(series, sample)));

interface Holdings {
  source: DeviceSource;
  /** The readings already held from this source, as far as the read touches them. */
  stored: readonly Measurement[];
  /** The patient's own, so that every source times a day's total alike. */
  timeZone: string;
  today: string;
}

function timeOf(sample: DeviceSample, held: Measurement | undefined, timeZone: string) {
  if (!('id' in sample)) {
    return { date: sample.date, takenAt: instantAt(sample.date, '23:59:59', timeZone) };
  }
  const { takenAt } = sample;
  // Reading it again after a journey must not move it to another day.
  const heldDate = held?.takenAt === takenAt ? held.date : null;
  return { takenAt, date: heldDate ?? sample.date ?? dayAt(takenAt, timeZone) };
}

function changedReadings(series: DeviceSeries, { source, stored, timeZone }: Holdings) {
  const heldById = new Map(stored.map(reading => [reading.externalId, reading]));
  const samples = new Map(series.samples.map(sample => [externalIdOf(series, sample), sample]));
  return [...samples].flatMap(([externalId, sample]): RecordWrite[] => {
    const held = heldById.get(externalId);
    const id = held?.id ?? deviceReadingId(source, externalId);
    const { data } = measurementSchema.safeParse({
      ...held,
      ...timeOf(sample, held, timeZone),
      metricKey: series.metricKey,
      value: sample.value,
      source,
      externalId,
    });
    // Devices give 0 for a day on which they were not worn.
    if (!data || data.value === 0 || !idField.safeParse(id).success) return [];
    const isUnchanged = held?.value === data.value && held.takenAt === data.takenAt;
    return isUnchanged ? [] : [{ type: 'measurement', id, data }];
  });
}

function deletedReadings(series: DeviceSeries, { stored, today }: Holdings): RecordWrite[] {
  const { completeFrom } = series;
  if (!completeFrom) return [];
  const present = new Set(series.samples.map(sample => externalIdOf(series, sample)));
  const prefix = idPrefixOf(series);
  const yesterday = shiftDay(today, -1);
  return stored
    .filter(({ externalId, date }) => {
      if (!externalId?.startsWith(prefix) || !date || present.has(externalId)) return false;
      // A recent total may yet come back, and what a phone deletes stays deleted.
      const isOpenTotal = externalId === prefix + date && date >= yesterday;
      // In another time zone, the read may have begun partway through its first day.
      return date > completeFrom && !isOpenTotal;
    })
    .map(({ id }) => ({ type: 'measurement', id, data: null }));
}

/** The writes that bring the held readings level with what a device now says. */
export const deviceWrites = (read: readonly DeviceSeries[], holdings: Holdings): RecordWrite[] =>
  read.flatMap(series => [
    ...changedReadings(series, holdings),
    ...deletedReadings(series, holdings),
  ]);
