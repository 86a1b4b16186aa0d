import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar date in Thimphu as `YYYY-MM-DD`. String comparison orders two of them. */
export type LocalDate = string;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Asia/Thimphu is UTC+6 all year, so a fixed offset needs no time zone data from the engine. */
const THIMPHU_OFFSET_MS = 6 * HOUR_MS;
const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function formatTimestamp(timestamp: number, format: string): string {
  return dayjs.utc(timestamp + THIMPHU_OFFSET_MS).format(format);
}

export function toLocalDate(timestamp: number): LocalDate {
  return new Date(timestamp + THIMPHU_OFFSET_MS).toISOString().slice(0, LOCAL_DATE_FORMAT.length);
}

/** Returns the epoch milliseconds of `time` (`HH:mm`) on `date` in Thimphu. */
export function toTimestamp(date: LocalDate, time = '00:00'): number {
  return Date.parse(`${date}T${time}:00Z`) - THIMPHU_OFFSET_MS;
}

/** Returns the half-open interval of epoch milliseconds that `range` covers. */
export function toTimestampRange(range: DateRange): { start: number; end: number } {
  return { start: toTimestamp(range.startDate), end: toTimestamp(range.endDate) + DAY_MS };
}

export function addToDate(date: LocalDate, unitCount: number, unit: PeriodUnit = 'day'): LocalDate {
  return dayjs.utc(date).add(unitCount, unit).format(LOCAL_DATE_FORMAT);
}

export function countDaysBetween(earlierDate: LocalDate, laterDate: LocalDate): number {
  return (toTimestamp(laterDate) - toTimestamp(earlierDate)) / DAY_MS;
}

/** Returns the same time of day as `timestamp`, on `date`. */
export function moveToDate(timestamp: number, date: LocalDate): number {
  return timestamp + countDaysBetween(toLocalDate(timestamp), date) * DAY_MS;
}

/** Returns the day, week (Monday to Sunday), month or year that contains `date`. */
export function getPeriodRange(date: LocalDate, unit: PeriodUnit): DateRange {
  const day = dayjs.utc(date);
  const start = unit === 'week' ? day.subtract((day.day() + 6) % 7, 'day') : day.startOf(unit);
  const startDate = start.format(LOCAL_DATE_FORMAT);
  return { startDate, endDate: addToDate(addToDate(startDate, 1, unit), -1) };
}

export function formatDate(date: LocalDate, format = 'D MMM YYYY'): string {
  return dayjs.utc(date).format(format);
}

export function formatTime(timestamp: number): string {
  return formatTimestamp(timestamp, 'h:mm a');
}

export function formatDateTime(timestamp: number): string {
  return formatTimestamp(timestamp, 'D MMM YYYY, h:mm a');
}
