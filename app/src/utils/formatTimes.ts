import { DAY_MS, daysBetween, HOUR_MS, MINUTE_MS } from '@coachfit/core';
import { lightFormat } from 'date-fns/lightFormat';
import { i18n } from '../locales';

const STYLES = {
  /** Jan 6 */
  short: { month: 'short', day: 'numeric' },
  /** Wed, Jan 6 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Wednesday, January 6 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 6, 2027 */
  dated: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
type Style = keyof typeof STYLES;
export type DayStyle = Exclude<Style, 'time'>;

const formatters = new Map<string, Intl.DateTimeFormat>();

function format(date: Date, style: Style, timeZone = 'UTC'): string {
  const key = `${i18n.language} ${style} ${timeZone}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(i18n.language, { ...STYLES[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(date);
}

/** A `YYYY-MM-DD` day. It reads the same in every time zone. */
export const formatDay = (day: string, style: DayStyle = 'short'): string =>
  format(new Date(day), style);

/** Today, Yesterday or Tomorrow; otherwise the date, with its year if that is not this one. */
export function formatRelativeDay(day: string, today: string, style: DayStyle = 'medium'): string {
  const ahead = daysBetween(today, day);
  if (ahead === 0) return i18n.t('common.today');
  if (ahead === -1) return i18n.t('common.yesterday');
  if (ahead === 1) return i18n.t('common.tomorrow');
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? style : 'dated');
}

/** Today, Yesterday, 3 days ago, 2 weeks ago… */
export function formatDaysAgo(day: string, today: string): string {
  const days = daysBetween(day, today);
  if (days < 2) return formatRelativeDay(day, today);
  if (days < 14) return i18n.t('common.daysAgo', { count: days });
  if (days < 60) return i18n.t('common.weeksAgo', { count: Math.floor(days / 7) });
  if (days < 365) return i18n.t('common.monthsAgo', { count: Math.floor(days / 30) });
  return i18n.t('common.yearsAgo', { count: Math.floor(days / 365) });
}

/** Just now, 5 min ago, 3 h ago, 2 days ago. */
export function formatTimeAgo(instant: string, now: number): string {
  const elapsed = now - Date.parse(instant);
  const whole = (unitMs: number) => Math.floor(elapsed / unitMs);
  if (elapsed < MINUTE_MS) return i18n.t('common.justNow');
  if (elapsed < HOUR_MS) return i18n.t('common.minutesAgo', { minutes: whole(MINUTE_MS) });
  if (elapsed < DAY_MS) return i18n.t('common.hoursAgo', { hours: whole(HOUR_MS) });
  return i18n.t('common.daysAgo', { count: whole(DAY_MS) });
}

/** `HH:mm` as people read it: 6:30 PM. */
export const formatTimeOfDay = (time: string): string =>
  format(new Date(`2000-01-01T${time}Z`), 'time');

/** An instant's time of day in `timeZone`, or else on this device's clock. */
export const formatTime = (instant: string | number, timeZone?: string): string =>
  timeZone
    ? format(new Date(instant), 'time', timeZone)
    : formatTimeOfDay(lightFormat(new Date(instant), 'HH:mm'));

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `1:05` or `1:02:03`. */
export function formatClock(seconds: number): string {
  const total = Math.max(0, Math.round(seconds));
  const [hours, minutes] = [Math.floor(total / 3600), Math.floor(total / 60) % 60];
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(total % 60)}`;
}

/** `40 s`, `45 min` or `1 h 5 min`, to the nearest minute from one minute up. */
export function formatDuration(seconds: number): string {
  if (Math.round(seconds) < 60) return i18n.t('common.seconds', { seconds: Math.round(seconds) });
  const total = Math.round(seconds / 60);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return i18n.t('common.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.hours', { hours });
  return i18n.t('common.hoursAndMinutes', { hours, minutes });
}
