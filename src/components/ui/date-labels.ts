import { isEqual } from 'es-toolkit';

import {
  addToDate,
  countDaysBetween,
  type DateRange,
  formatDate,
  formatTime,
  getPeriodRange,
  type LocalDate,
  toLocalDate,
} from '@/domain/dates';
import { i18n } from '@/locales';

import type { Option } from './option';

/** Formats as "9 Jan", with the year when it is not the current one. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  const isCurrentYear = formatDate(date, 'YYYY') === formatDate(today, 'YYYY');
  return formatDate(date, isCurrentYear ? 'D MMM' : 'D MMM YYYY');
}

/** Formats as "Today", "Yesterday", "Tomorrow" or "Sat, 9 Jan". */
export function formatDayLabel(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return i18n.t('dates.today');
  if (dayOffset === -1) return i18n.t('dates.yesterday');
  if (dayOffset === 1) return i18n.t('dates.tomorrow');
  return `${formatDate(date, 'ddd')}, ${formatShortDate(date, today)}`;
}

/** Formats as "Today, 2:05 pm" or "Sat, 2 Jan, 2:05 pm". */
export function formatDayTime(timestamp: number, today: LocalDate): string {
  return `${formatDayLabel(toLocalDate(timestamp), today)}, ${formatTime(timestamp)}`;
}

export function listRangePresets(today: LocalDate): Option<DateRange>[] {
  return [
    { label: i18n.t('ranges.today'), value: getPeriodRange(today, 'day') },
    { label: i18n.t('ranges.yesterday'), value: getPeriodRange(addToDate(today, -1), 'day') },
    { label: i18n.t('ranges.thisWeek'), value: getPeriodRange(today, 'week') },
    { label: i18n.t('ranges.thisMonth'), value: getPeriodRange(today, 'month') },
    { label: i18n.t('ranges.lastMonth'), value: getPeriodRange(addToDate(today, -1, 'month'), 'month') },
    { label: i18n.t('ranges.thisYear'), value: getPeriodRange(today, 'year') },
  ];
}

/** A null `range` stands for all dates. */
export function formatRangeLabel(range: DateRange | null, today: LocalDate): string {
  if (range === null) return i18n.t('ranges.all');
  const preset = listRangePresets(today).find((option) => isEqual(option.value, range));
  if (preset) return preset.label;
  const [start, end] = [formatShortDate(range.startDate, today), formatShortDate(range.endDate, today)];
  return start === end ? start : `${start} – ${end}`;
}
