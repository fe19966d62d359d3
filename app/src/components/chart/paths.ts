import { groupBy, roundTo } from '@coachfit/core';
import type { Spot } from './types';

const at = (x: number, y: number) => `${roundTo(x, 1)} ${roundTo(y, 1)}`;

export const linePath = (spots: readonly Spot[]): string =>
  spots.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${at(x, y)}`).join('');

export const levelPath = (left: number, right: number, y: number): string =>
  `M${at(left, y)}L${at(right, y)}`;

/** The area between a line and the level `floor`. */
export function areaPath(spots: readonly Spot[], floor: number): string {
  const [first, last] = [spots[0], spots.at(-1)];
  return first && last ? `${linePath(spots)}L${at(last.x, floor)}L${at(first.x, floor)}Z` : '';
}

export const discsPath = (spots: readonly Spot[], radius: number): string =>
  spots
    .map(({ x, y }) => {
      const arc = `a${radius} ${radius} 0 1 0`;
      return `M${at(x - radius, y)}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0Z`;
    })
    .join('');

/** A bar with a rounded top, centred on the spot. */
export function barPath({ x, y }: Spot, width: number, floor: number): string {
  const [left, right] = [x - width / 2, x + width / 2];
  const corner = Math.min(3, width / 2, floor - y);
  return (
    `M${at(left, floor)}L${at(left, y + corner)}Q${at(left, y)} ${at(left + corner, y)}` +
    `L${at(right - corner, y)}Q${at(right, y)} ${at(right, y + corner)}L${at(right, floor)}Z`
  );
}

/** Keeps the ends, and the highest and lowest spot of each pixel column, so no peak is lost. */
export function thinned(spots: readonly Spot[]): Spot[] {
  const kept = new Set([spots[0], spots.at(-1)]);
  for (const column of groupBy(spots, spot => Math.floor(spot.x)).values()) {
    kept.add(column.reduce((top, spot) => (spot.y < top.y ? spot : top)));
    kept.add(column.reduce((bottom, spot) => (spot.y > bottom.y ? spot : bottom)));
  }
  return spots.filter(spot => kept.has(spot));
}
