import { DAY_MS, type DayType } from '@bora/core';
import { calendarDateRowSchema, calendarRowSchema, type CalendarRow } from './gtfsSchemas';
import { indexRows, readTable, type GtfsFiles } from './gtfsTable';

/** A period under a week (both dates inclusive) is a special event, not the regular timetable. */
const MIN_REGULAR_PERIOD_MS = 6 * DAY_MS;

function listDayTypes(row: CalendarRow): DayType[] {
  const dayTypes: DayType[] = [];
  if (row.wednesday) dayTypes.push('weekday');
  if (row.saturday) dayTypes.push('saturday');
  if (row.sunday) dayTypes.push('sunday');
  return dayTypes;
}

function selectLatestPeriod(rows: CalendarRow[]): CalendarRow[] {
  const regularRows = rows.filter((row) => row.end_date - row.start_date >= MIN_REGULAR_PERIOD_MS);
  const latestStartMs = Math.max(...regularRows.map((row) => row.start_date));
  return regularRows.filter((row) => row.end_date >= latestStartMs);
}

/** The day types of every service id: none for a service outside the latest calendar period. */
export function readServices(files: GtfsFiles): Map<string, DayType[]> {
  const calendarRows = readTable(files, 'calendar.txt', calendarRowSchema);
  const exceptionRows = files['calendar_dates.txt']
    ? readTable(files, 'calendar_dates.txt', calendarDateRowSchema)
    : [];

  const dayTypesByServiceId = new Map<string, DayType[]>();
  for (const row of [...indexRows(calendarRows, 'service_id').values(), ...exceptionRows]) {
    dayTypesByServiceId.set(row.service_id, []);
  }
  for (const row of selectLatestPeriod(calendarRows)) {
    dayTypesByServiceId.set(row.service_id, listDayTypes(row));
  }
  return dayTypesByServiceId;
}
