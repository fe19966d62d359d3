import { columnsProblem, type ColumnRole, type ImportKind } from '@coachfit/core';
import { readHeading } from './headers';
import { LAYOUTS, VOCABULARY, type Layout } from './layouts';

export type Roles = (ColumnRole | null)[];

const rolesByName = (kind: ImportKind) =>
  new Map(
    Object.entries(VOCABULARY[kind]).flatMap(([role, names]) =>
      names.map(name => [name, role as ColumnRole]),
    ),
  );
const ROLES = { workouts: rolesByName('workouts'), measurements: rolesByName('measurements') };

export const roleOfName = (kind: ImportKind, name: string): ColumnRole | null =>
  ROLES[kind].get(name) ?? null;

const namesIn = (header: string[]) => header.map(cell => readHeading(cell).name);

export const countKnownHeaders = (row: string[]): number =>
  namesIn(row).filter(name => ROLES.workouts.has(name) || ROLES.measurements.has(name)).length;

function rolesIn(layout: Pick<Layout, 'kind' | 'roles'>, names: string[]): Roles {
  const own = new Map(Object.entries(layout.roles ?? {}));
  const roles = names.map(name =>
    own.has(name) ? (own.get(name) ?? null) : roleOfName(layout.kind, name),
  );
  // "Day" is a weekday or a count beside a date, and "Time" is the date where there is no other.
  if (roles.includes('date')) return roles.map((role, at) => (names[at] === 'day' ? null : role));
  const firstTime = roles.indexOf('time');
  return roles.map((role, at) => (at === firstTime ? 'date' : role));
}

/** Loads must never be taken for body weights, whatever else a header holds. */
const isAboutSets = (names: string[]) =>
  names.some(
    name =>
      roleOfName('workouts', name) === 'exercise' || /\b(reps?|sets?|rpe|repetitions)\b/.test(name),
  );

/** The layout that reads a file with this header, if there is one. */
export function recogniseHeader(header: string[]): { layout: Layout; roles: Roles } | null {
  const names = namesIn(header);
  const layout = LAYOUTS.find(({ marks }) => marks.every(mark => names.includes(mark)));
  if (!layout) return null;
  const roles = rolesIn(layout, names);
  if (columnsProblem(layout.kind, roles)) return null;
  if (layout.kind === 'measurements') {
    return layout.app === null && isAboutSets(names) && !isDiary(names) ? null : { layout, roles };
  }
  // An unknown column may well be the load or the reps that seem to be missing.
  const complete = roles.includes('weight') && roles.includes('reps');
  return complete || roles.every((role, at) => role || !names[at]) ? { layout, roles } : null;
}

/** A diary of weigh-ins may note the day's exercise, but says that its weight is the body's. */
const isDiary = (names: string[]) =>
  names.some(name => /^body ?(weight|fat)$|^waist$/.test(name)) && !names.includes('reps');

/** A starting point for the patient's own matching. It is shown, never applied. */
export function suggestRoles(header: string[], dateColumn: number): Roles {
  const names = namesIn(header);
  const lookalikes = LAYOUTS.flatMap(layout =>
    (layout.orders ?? []).map(order => rolesIn(layout, namesIn(order.split(',')))),
  );
  const kind = isAboutSets(names) ? 'workouts' : 'measurements';
  const known = rolesIn({ kind }, names);
  const translated = lookalikes.find(
    roles =>
      roles.length === names.length &&
      roles[dateColumn] === 'date' &&
      header.every(Boolean) &&
      known.every((role, at) => role === null || role === 'seconds' || role === roles[at]),
  );
  return translated ?? known.map((role, at) => (at === dateColumn ? 'date' : role));
}
