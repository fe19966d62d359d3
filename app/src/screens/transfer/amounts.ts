import type { ImportKind } from '@coachfit/core';
import { i18n } from '../../locales';
import { formatNumber } from '../../utils/format';

/** The values of a text that has a plural and shows its count with thousands marked. */
export const counted = (count: number) => ({ count, number: formatNumber(count) });

/** `1,204 sets` or `1 reading`. */
export const formatAmount = (kind: ImportKind, count: number): string =>
  i18n.t(kind === 'workouts' ? 'transfer.sets' : 'transfer.readings', counted(count));

export const progressOf = (added: number, total: number) => ({
  added: formatNumber(added),
  total: formatNumber(total),
});
