import { DAY_MS } from './localTime';

export type DayType = 'weekday' | 'saturday' | 'sunday';

/** Rules rather than dates, so that they hold for every year. */
export interface HolidayRules {
  fixedDates: { month: number; day: number }[];
  /** Days after Easter Sunday: -2 is Good Friday. */
  easterOffsetDays: number[];
}

const SUNDAY_INDEX = 0;
const SATURDAY_INDEX = 6;

/** Gregorian Easter Sunday by Lichtenberg's form of Gauss's algorithm. */
function calculateEasterEpochDay(year: number): number {
  const century = Math.floor(year / 100);
  const leapCorrection = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + leapCorrection - Math.floor((8 * century + 13) / 25);
  const metonicYear = year % 19;
  const moonOffset = (19 * metonicYear + lunarShift) % 30;
  const moonCorrection = Math.floor((moonOffset + Math.floor(metonicYear / 11)) / 29);
  const fullMoon = new Date(Date.UTC(year, 2, 21 + moonOffset - moonCorrection));
  return fullMoon.getTime() / DAY_MS + 7 - fullMoon.getUTCDay();
}

function isHoliday(date: Date, { fixedDates, easterOffsetDays }: HolidayRules): boolean {
  const month = date.getUTCMonth() + 1;
  const day = date.getUTCDate();
  const daysAfterEaster = date.getTime() / DAY_MS - calculateEasterEpochDay(date.getUTCFullYear());
  return (
    easterOffsetDays.includes(daysAfterEaster) ||
    fixedDates.some((holiday) => holiday.month === month && holiday.day === day)
  );
}

/** The schedule that runs on `epochDay` (days since 1970-01-01). Holidays run Sunday's. */
export function getDayType(epochDay: number, holidays: HolidayRules): DayType {
  const date = new Date(epochDay * DAY_MS);
  if (date.getUTCDay() === SUNDAY_INDEX || isHoliday(date, holidays)) return 'sunday';
  return date.getUTCDay() === SATURDAY_INDEX ? 'saturday' : 'weekday';
}
