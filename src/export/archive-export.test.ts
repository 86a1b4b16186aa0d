import { AxiosError } from 'axios';
import { range } from 'es-toolkit';
import { strToU8, unzipSync } from 'fflate';

import { buildReceipt, buildTransaction } from '@dev/factories';
import { buildExportJob, parseCsv } from '@dev/testing/export-job';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW } from '@dev/testing/test-shop';

import { exportArchive, type ImageLoader } from './archive-export';
import type { ExportJob } from './job';

const IMAGE_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);
const receipt = buildReceipt({ createdAt: NOW });
const imagePath = `photos/2027-01-09-${receipt.id}.jpg`;

let device: TestDevice;
let job: ExportJob;

beforeEach(async () => {
  device = await createTestDevice();
  device.seed('receipt', [receipt]);
  job = buildExportJob(device);
});

const failDownload: ImageLoader = () => Promise.reject(new AxiosError('Network Error'));

async function readArchive(loadImage: ImageLoader) {
  const { file, missingImageCount } = await exportArchive(job, loadImage);
  return { entries: unzipSync(await job.files.readBytes(file.uri)), missingImageCount };
}

test('the archive holds every table and the stored images, without a connection', async () => {
  device.seed('transaction', [buildTransaction()]);
  await job.files.saveImage(receipt.imageId, IMAGE_BYTES);

  const { entries } = await readArchive(failDownload);

  expect(Object.keys(entries)).toEqual([
    'Transactions.csv',
    'Customers.csv',
    'Payables.csv',
    'Receipts.csv',
    'Cash-in-and-out.csv',
    'Activity-log.csv',
    imagePath,
  ]);
  expect(parseCsv(entries['Transactions.csv'])).toMatchObject([{ 'Amount (Nu)': '500' }]);
  expect(parseCsv(entries['Receipts.csv'])).toMatchObject([{ 'Photo in the archive': imagePath }]);
});

test('an image that the device lacks is downloaded', async () => {
  const { entries, missingImageCount } = await readArchive(async ({ imageId }) => {
    await job.files.saveImage(imageId, IMAGE_BYTES);
    return job.files.findImage(imageId);
  });

  expect([entries[imagePath], missingImageCount]).toEqual([IMAGE_BYTES, 0]);
});

test('an image that cannot be downloaded is counted and listed in the archive', async () => {
  const { entries, missingImageCount } = await readArchive(failDownload);

  expect([entries['Missing-photos.txt'], missingImageCount]).toEqual([strToU8(imagePath), 1]);
});

test('downloads stop after three failures, and stored images are still added', async () => {
  device.seed(
    'receipt',
    range(5).map(() => buildReceipt({ createdAt: NOW - 1 })),
  );
  await job.files.saveImage(receipt.imageId, IMAGE_BYTES);
  const loadImage = jest.fn(failDownload);

  const { entries, missingImageCount } = await readArchive(loadImage);

  expect(loadImage).toHaveBeenCalledTimes(3);
  expect([entries[imagePath], missingImageCount]).toEqual([IMAGE_BYTES, 5]);
});

test('a failed write fails the export instead of leaving a damaged archive', async () => {
  const writer = job.files.createTemporaryFile('archive.zip', 'application/zip');
  jest.spyOn(job.files, 'createTemporaryFile').mockReturnValue(writer);
  jest.spyOn(writer, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(exportArchive(job, failDownload)).rejects.toThrow('ENOSPC');
});
