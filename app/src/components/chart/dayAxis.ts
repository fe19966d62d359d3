import { dayFromNumber, dayNumber, daysBetween, mondayOf, shiftDay } from '@coachfit/core';

export interface DayTick {
  date: string;
  unit: 'weekday' | 'day' | 'month' | 'year';
}

const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 600];
const DAYS_IN_MONTH = 30.44;

const monthNumber = (day: string) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
const monthStart = (month: number) =>
  `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}-01`;

function everyDays(first: string, to: string, step: number, unit: DayTick['unit']): DayTick[] {
  return Array.from({ length: Math.floor(daysBetween(first, to) / step) + 1 }, (_, index) => ({
    date: dayFromNumber(dayNumber(first) + index * step),
    unit,
  }));
}

function everyMonths(from: string, to: string, step: number): DayTick[] {
  const first = Math.ceil((monthNumber(shiftDay(from, -1)) + 1) / step) * step;
  return Array.from({ length: Math.floor((monthNumber(to) - first) / step) + 1 }, (_, index) => {
    const month = first + index * step;
    return { date: monthStart(month), unit: month % 12 === 0 ? 'year' : 'month' };
  });
}

/** At most `room` labels, on days that people think in: Mondays, firsts of months, new years. */
export function dayTicks(from: string, to: string, room: number): DayTick[] {
  const days = daysBetween(from, to) + 1;
  // Weekday names are short, so half as many again fit.
  if (days <= 7) return everyDays(from, to, Math.ceil(days / (room * 1.5)), 'weekday');

  const daysApart = Math.ceil(days / room);
  if (days < 21) return everyDays(from, to, daysApart, 'day');
  if (days < 75) {
    return everyDays(mondayOf(shiftDay(from, 6)), to, Math.ceil(daysApart / 7) * 7, 'day');
  }
  const step = MONTH_STEPS.find(months => (months + 0.1) * DAYS_IN_MONTH >= daysApart) ?? 1200;
  return everyMonths(from, to, step);
}
