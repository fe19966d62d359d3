import { UNIT_SIZES } from '@coachfit/core';

/** From each spelling of a unit to its size in stored units (kg, m, cm, seconds). */
export type UnitTable = ReadonlyMap<string, number>;

const unitTable = (...units: [size: number, spellings: string][]): UnitTable =>
  new Map(units.flatMap(([size, spellings]) => spellings.split(' ').map(name => [name, size])));

export const UNITS = {
  mass: unitTable(
    [UNIT_SIZES.kg, 'kg kgs kilo kilos kilogram kilograms кг 公斤 千克'],
    [UNIT_SIZES.lb, 'lb lbs pound pounds 磅'],
    [UNIT_SIZES.lb * 14, 'st stone stones'],
  ),
  distance: unitTable(
    [1, 'm meter meters metre metres'],
    [UNIT_SIZES.km, 'km kms kilometer kilometers kilometre kilometres'],
    [UNIT_SIZES.mi, 'mi mile miles'],
    [0.3048, 'ft feet'],
    [0.9144, 'yd yds yards'],
  ),
  length: unitTable(
    [UNIT_SIZES.cm, 'cm centimeters centimetres'],
    [UNIT_SIZES.in, 'in inch inches " ″ ′′ ”'],
  ),
  time: unitTable(
    [1, 's sec secs second seconds sek seg с сек 秒 초'],
    [60, 'm min mins minute minutes м мин 分 分钟 分鐘 분'],
    [3600, 'h hr hrs hour hours std t u ч 小时 小時 時間 시간'],
  ),
  percent: unitTable([1, '% pct percent percentage']),
  count: unitTable([1, 'bpm steps reps']),
};
export type Dimension = keyof typeof UNITS;

/** A unit as the tables spell it: `(Mi.)` is `mi`. */
export const unitName = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[()[\].\s]/g, '');

export const isUnit = (name: string): boolean =>
  Object.values(UNITS).some(table => table.has(name));
