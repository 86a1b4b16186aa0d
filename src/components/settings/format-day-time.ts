import { formatDayLabel } from '@/components/ui/date-labels';
import { formatTime, type LocalDate, toLocalDate } from '@/domain/dates';

/** Formats as "Today, 2:05 pm" or "Sat, 2 Jan, 2:05 pm". */
export function formatDayTime(timestamp: number, today: LocalDate): string {
  return `${formatDayLabel(toLocalDate(timestamp), today)}, ${formatTime(timestamp)}`;
}
