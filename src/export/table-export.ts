import { i18n } from '@/locales';
import type { FileWriter, LocalFile } from '@/platform/services';

import { encodeCsvHeader, encodeCsvRows } from './csv';
import { createProgressReporter, type ExportJob, type ProgressReporter, writeExportFile } from './job';
import { createExportTable, type ExportTable, type TableName } from './tables';

export function getTableTitle(name: TableName): string {
  return i18n.t(`tables.${name}`, { ns: 'dataExport' });
}

export async function writeTable(
  table: ExportTable,
  write: FileWriter['write'],
  reportProgress: ProgressReporter,
): Promise<void> {
  write(encodeCsvHeader(table.headings));
  for (const rows of table.readPages()) {
    write(encodeCsvRows(rows));
    await reportProgress(rows.length);
  }
}

export async function exportTable(job: ExportJob, name: TableName): Promise<LocalFile> {
  const table = createExportTable(job.scope, name);
  const reportProgress = createProgressReporter(job, 'rows', table.countRows());
  return writeExportFile(job, { title: getTableTitle(name), extension: 'csv' }, (write) =>
    writeTable(table, write, reportProgress),
  );
}
