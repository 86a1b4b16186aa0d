import { noop } from 'es-toolkit';
import Papa from 'papaparse';

import type { DateRange } from '@/domain/dates';
import type { Actor } from '@/domain/permissions';
import type { ExportJob } from '@/export/job';

import type { TestDevice } from './test-device';
import { NOW, OWNER } from './test-shop';

export interface ExportJobOptions extends Partial<Omit<ExportJob, 'scope'>> {
  range?: DateRange | null;
  actor?: Actor;
}

export function buildExportJob(
  { database, runtime }: TestDevice,
  { range = null, actor = OWNER, ...overrides }: ExportJobOptions = {},
): ExportJob {
  return {
    scope: { database, actor, now: NOW, range },
    files: runtime.services.files,
    signal: new AbortController().signal,
    onProgress: noop,
    ...overrides,
  };
}

/** Returns each row as an object keyed by the headings. */
export function parseCsv(bytes: Uint8Array | undefined): Record<string, string>[] {
  const text = new TextDecoder().decode(bytes);
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}
