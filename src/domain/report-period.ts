import { isEqual, range as listIntegers } from 'es-toolkit';

import {
  addToDate,
  countDaysBetween,
  type DateRange,
  getPeriodRange,
  type LocalDate,
  type PeriodUnit,
} from './dates';

export const PERIOD_UNITS: PeriodUnit[] = ['day', 'week', 'month', 'year'];

const DAY_CHART_BAR_COUNT = 7;
const MAX_DAILY_BAR_COUNT = 62;
/** Two years are retained, and they touch 25 calendar months. */
const MAX_MONTHLY_BAR_COUNT = 25;

export interface ReportPeriod {
  unit: PeriodUnit | 'custom';
  range: DateRange;
}

export interface ChartAxis {
  unit: 'day' | 'month';
  range: DateRange;
  /** The first date of each bar's day or month. */
  barDates: LocalDate[];
}

export function createPeriod(date: LocalDate, unit: PeriodUnit): ReportPeriod {
  return { unit, range: getPeriodRange(date, unit) };
}

/** A `range` that is a whole day, week, month or year gets that unit, and so steps by it. */
export function toPeriod(range: DateRange): ReportPeriod {
  const unit = PERIOD_UNITS.find((candidate) => isEqual(getPeriodRange(range.startDate, candidate), range));
  return { unit: unit ?? 'custom', range };
}

function countDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** A custom period steps by its own length. */
export function stepPeriod({ unit, range }: ReportPeriod, stepCount: number): ReportPeriod {
  if (unit !== 'custom') return createPeriod(addToDate(range.startDate, stepCount, unit), unit);
  const dayOffset = stepCount * countDays(range);
  return {
    unit,
    range: { startDate: addToDate(range.startDate, dayOffset), endDate: addToDate(range.endDate, dayOffset) },
  };
}

/** Returns the previous period, cut at the same point as `today` when `period` has days still to come. */
export function getComparisonRange(period: ReportPeriod, today: LocalDate): DateRange {
  const { unit, range } = period;
  const previousRange = stepPeriod(period, -1).range;
  if (today < range.startDate || today >= range.endDate) return previousRange;
  const endDate = unit === 'custom' ? addToDate(today, -countDays(range)) : addToDate(today, -1, unit);
  return { ...previousRange, endDate };
}

function createDailyAxis(range: DateRange): ChartAxis {
  const barDates = listIntegers(countDays(range)).map((index) => addToDate(range.startDate, index));
  return { unit: 'day', range, barDates };
}

function createMonthlyAxis(range: DateRange): ChartAxis {
  const firstMonth = getPeriodRange(range.startDate, 'month').startDate;
  const lastMonth = getPeriodRange(range.endDate, 'month').startDate;
  const barDates = listIntegers(1 - MAX_MONTHLY_BAR_COUNT, 1)
    .map((monthOffset) => addToDate(lastMonth, monthOffset, 'month'))
    .filter((month) => month >= firstMonth);
  return { unit: 'month', range, barDates };
}

/** A single day is charted with the six days before it. A custom period's future days are left out. */
export function createChartAxis({ unit, range }: ReportPeriod, today: LocalDate): ChartAxis {
  const isCutAtToday = unit === 'custom' && range.startDate <= today && today < range.endDate;
  const chartRange = isCutAtToday ? { ...range, endDate: today } : range;
  const dayCount = countDays(chartRange);
  if (dayCount === 1)
    return createDailyAxis({ ...chartRange, startDate: addToDate(range.startDate, 1 - DAY_CHART_BAR_COUNT) });
  return dayCount <= MAX_DAILY_BAR_COUNT ? createDailyAxis(chartRange) : createMonthlyAxis(chartRange);
}
