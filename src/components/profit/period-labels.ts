import { lowerFirst } from 'es-toolkit';

import { formatDayLabel, formatRangeLabel, formatShortDate } from '@/components/ui/date-labels';
import { type DateRange, formatDate, type LocalDate } from '@/domain/dates';
import { type ReportPeriod, toPeriod } from '@/domain/report-period';

export function formatPeriodLabel({ unit, range }: ReportPeriod, today: LocalDate): string {
  if (unit === 'day') return formatDayLabel(range.startDate, today);
  if (unit === 'month') return formatDate(range.startDate, 'MMMM YYYY');
  return unit === 'year' ? formatDate(range.startDate, 'YYYY') : formatRangeLabel(range, today);
}

/** For the middle of a sentence: "yesterday", "1–9 Dec 2026" or "November 2026". */
export function formatRangeInSentence(range: DateRange, today: LocalDate): string {
  const period = toPeriod(range);
  if (period.unit === 'month' || period.unit === 'year') return formatPeriodLabel(period, today);
  const isWithinMonth = formatDate(range.startDate, 'YYYY-MM') === formatDate(range.endDate, 'YYYY-MM');
  return isWithinMonth && period.unit !== 'day'
    ? `${formatDate(range.startDate, 'D')}–${formatShortDate(range.endDate, today)}`
    : lowerFirst(formatRangeLabel(range, today));
}
