import { isAxiosError } from 'axios';
import { sumBy } from 'es-toolkit';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { isServerUnreachable } from '@/api/errors';
import { createReceiptSource } from '@/db/repositories/export-sources';
import { buildFileName } from '@/domain/file-name';
import type { Receipt } from '@/domain/records';
import { i18n } from '@/locales';
import type { FileService, FileWriter, LocalFile } from '@/platform/services';

import { createProgressReporter, type ExportJob, writeExportFile } from './job';
import { getTableTitle, writeTable } from './table-export';
import { buildImagePath, createExportTable, TABLE_NAMES } from './tables';

/** fflate writes no ZIP64, so an archive holds under 65,536 files and 4 GiB. */
const MAX_IMAGE_COUNT = 65_000;
const MAX_BYTE_COUNT = 2 ** 32 - 1;
/** After this many in a row, the server counts as down: each further download could wait for its timeout. */
const MAX_FAILED_DOWNLOAD_COUNT = 3;

const t = i18n.getFixedT(null, 'dataExport');

export type ImageLoader = (receipt: Pick<Receipt, 'id' | 'imageId'>) => Promise<LocalFile | null>;

export interface ExportResult {
  file: LocalFile;
  missingImageCount: number;
}

export class ArchiveTooLargeError extends Error {}

function createZip(write: FileWriter['write']): Zip {
  let byteCount = 0;
  // fflate passes an error that this callback throws back to it as `error`.
  return new Zip((error, bytes) => {
    if (error) throw error;
    byteCount += bytes.length;
    if (byteCount > MAX_BYTE_COUNT) throw new ArchiveTooLargeError(`archive exceeds ${MAX_BYTE_COUNT} bytes`);
    write(bytes);
  });
}

function addUncompressedFile(zip: Zip, path: string, bytes: Uint8Array): void {
  const entry = new ZipPassThrough(path);
  zip.add(entry);
  entry.push(bytes, true);
}

async function addTables(job: ExportJob, zip: Zip): Promise<void> {
  const tables = TABLE_NAMES.map((name) => ({ name, table: createExportTable(job.scope, name) }));
  const rowCount = sumBy(tables, ({ table }) => table.countRows());
  const reportProgress = createProgressReporter(job, 'rows', rowCount);
  for (const { name, table } of tables) {
    const entry = new ZipDeflate(buildFileName(getTableTitle(name), 'csv'), { level: 1 });
    zip.add(entry);
    await writeTable(table, (bytes) => entry.push(bytes), reportProgress);
    entry.push(new Uint8Array(), true);
  }
}

/** Returns a loader that resolves to null when a download fails. */
function tolerateFailedDownloads(files: FileService, loadImage: ImageLoader): ImageLoader {
  let failureCount = 0;
  return async (receipt) => {
    const storedFile = await files.findImage(receipt.imageId);
    if (storedFile !== null || failureCount >= MAX_FAILED_DOWNLOAD_COUNT) return storedFile;
    try {
      const downloadedFile = await loadImage(receipt);
      failureCount = 0;
      return downloadedFile;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      if (isServerUnreachable(error)) failureCount += 1;
      return null;
    }
  };
}

/** Returns the paths of the images that could not be added. */
async function addImages(job: ExportJob, zip: Zip, loadImage: ImageLoader): Promise<string[]> {
  const source = createReceiptSource(job.scope);
  const reportProgress = createProgressReporter(job, 'photos', source.countRows());
  const missingPaths: string[] = [];
  await reportProgress(0);
  for (const receipts of source.readPages()) {
    for (const receipt of receipts) {
      const image = await loadImage(receipt);
      if (image === null) missingPaths.push(buildImagePath(receipt));
      else addUncompressedFile(zip, buildImagePath(receipt), await job.files.readBytes(image.uri));
      await reportProgress(1);
    }
  }
  return missingPaths;
}

/** Writes every table and receipt image to a ZIP file. `loadImage` downloads those that the device lacks. */
export async function exportArchive(job: ExportJob, loadImage: ImageLoader): Promise<ExportResult> {
  const imageCount = createReceiptSource(job.scope).countRows();
  if (imageCount > MAX_IMAGE_COUNT) {
    throw new ArchiveTooLargeError(`imageCount must be at most ${MAX_IMAGE_COUNT}, got ${imageCount}`);
  }
  let missingPaths: string[] = [];
  const file = await writeExportFile(job, { title: t('archive.title'), extension: 'zip' }, async (write) => {
    const zip = createZip(write);
    await addTables(job, zip);
    missingPaths = await addImages(job, zip, tolerateFailedDownloads(job.files, loadImage));
    if (missingPaths.length > 0) {
      addUncompressedFile(
        zip,
        buildFileName(t('archive.missingList'), 'txt'),
        strToU8(missingPaths.join('\r\n')),
      );
    }
    zip.end();
  });
  return { file, missingImageCount: missingPaths.length };
}
