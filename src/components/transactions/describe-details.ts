import { compact } from 'es-toolkit';

import { formatDayLabel } from '@/components/ui/date-labels';
import type { LocalDate } from '@/domain/dates';

interface DraftDetails {
  date?: LocalDate | null;
  reference?: string;
  note?: string;
}

/** Summarises the "More details" sheet for a page's caption, so that a backdated entry is never saved unseen. */
export function describeDetails({ date, reference, note }: DraftDetails, today: LocalDate): string {
  return compact([date && formatDayLabel(date, today), reference, note]).join(' · ');
}
