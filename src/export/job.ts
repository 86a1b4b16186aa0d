/** What a single CSV file and the full archive have in common: the output file, progress and cancelling. */
import { delay } from 'es-toolkit';

import type { ExportScope } from '@/db/repositories/export-sources';
import { toLocalDate } from '@/domain/dates';
import { buildFileName } from '@/domain/file-name';
import { i18n } from '@/locales';
import type { FileService, FileWriter, LocalFile } from '@/platform/services';

const MIME_TYPES = { csv: 'text/csv', zip: 'application/zip' };

export interface ExportProgress {
  unit: 'rows' | 'photos';
  completedCount: number;
  totalCount: number;
}

export interface ExportJob {
  scope: ExportScope;
  files: FileService;
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

export class ExportCancelledError extends Error {}

/** Adds `count` to the progress, lets the screen draw, and throws if the job was cancelled meanwhile. */
export type ProgressReporter = (count: number) => Promise<void>;

export function createProgressReporter(
  job: ExportJob,
  unit: ExportProgress['unit'],
  totalCount: number,
): ProgressReporter {
  let completedCount = 0;
  return async (count) => {
    completedCount += count;
    job.onProgress({ unit, completedCount, totalCount });
    await delay(0);
    if (job.signal.aborted) throw new ExportCancelledError('signal was aborted');
  };
}

export async function writeExportFile(
  { files, scope: { range, now } }: ExportJob,
  { title, extension }: { title: string; extension: keyof typeof MIME_TYPES },
  writeContent: (write: FileWriter['write']) => Promise<void>,
): Promise<LocalFile> {
  const stem = i18n.t(range ? 'fileName.range' : 'fileName.all', {
    ns: 'dataExport',
    title,
    ...range,
    today: toLocalDate(now),
  });
  const openFile = (): FileWriter =>
    files.createTemporaryFile(buildFileName(stem, extension), MIME_TYPES[extension]);
  const writer = openFile();
  try {
    await writeContent(writer.write);
  } catch (error) {
    writer.close();
    // Reopening truncates the partial file, which may have filled the phone's storage.
    openFile().close();
    throw error;
  }
  return writer.close();
}
