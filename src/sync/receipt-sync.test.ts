import { type AxiosAdapter, AxiosError } from 'axios';

import { createApiClient } from '@/api/client';
import type { Changes, ErrorCode } from '@/api/generated';
import { getRecord } from '@/db/record-store';
import { updateDeviceState } from '@/db/repositories/device-state';
import { listImageUploads } from '@/db/repositories/image-uploads';
import { applyPushResults, countUnsyncedActions, listPendingEntries } from '@/db/repositories/outbox';
import { createReceipt, replaceReceiptImage, retryExtraction } from '@/db/repositories/receipts';
import { HOUR_MS } from '@/domain/dates';
import { WRITABLE_ENTITIES } from '@/domain/records';
import {
  buildBankSale,
  buildExtractedReceipt,
  buildExtraction,
  buildStoredImage,
  scanReceipt,
} from '@dev/testing/receipt-fixtures';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW } from '@dev/testing/test-shop';

import type { SyncContext } from './context';
import { loadReceiptImage } from './image-download';
import { uploadPendingImages } from './image-upload';
import { pullRemoteChanges } from './pull';

const sale = buildBankSale();
let device: TestDevice;
let context: SyncContext;
let requestedRoutes: string[];
let createResponse: (url: string) => { status: number; data: unknown };

const EXTRACTION_RESPONSE = { status: 200, data: buildExtraction() };
const buildErrorResponse = (status: number, code: ErrorCode) => ({ status, data: { error: { code } } });
const getReceipt = (id: string) => getRecord(device.database, 'receipt', id);
const listOutbox = () => listPendingEntries(device.database, 100);

const adapter: AxiosAdapter = async (config) => {
  const url = config.url ?? '';
  requestedRoutes.push(url.replace(/^.*\/|\?.*$/g, ''));
  const response = { ...createResponse(url), statusText: '', headers: {}, config };
  if (response.status >= 400) throw new AxiosError('request failed', undefined, config, null, response);
  return response;
};

beforeEach(async () => {
  device = await createTestDevice();
  context = { ...device.runtime, client: createApiClient('') };
  context.client.setConfig({ adapter });
  requestedRoutes = [];
  createResponse = () => EXTRACTION_RESPONSE;
});

function completePush(outcome: 'applied' | 'rejected' = 'applied') {
  const code = outcome === 'rejected' ? 'invalid_record' : null;
  applyPushResults(
    device.database,
    listOutbox().map(({ sequence }) => ({ sequence, outcome, code })),
  );
}

describe('the image task', () => {
  beforeEach(() => device.seed('transaction', [sale]));

  async function createPushedReceipt() {
    const image = buildStoredImage();
    await context.services.files.saveImage(image.imageId, new Uint8Array([1]));
    const receipt = device.staff.write(createReceipt, image);
    completePush();
    return receipt;
  }

  test('uploads, extracts and evaluates a scan', async () => {
    const { id } = await createPushedReceipt();

    await uploadPendingImages(context);

    expect(requestedRoutes).toEqual(['image', 'extract']);
    expect(getReceipt(id).status).toBe('verified');
    expect(listImageUploads(device.database)).toEqual([]);
  });

  test('waits until the receipt has been pushed', async () => {
    device.staff.write(createReceipt, buildStoredImage());

    await uploadPendingImages(context);

    expect(requestedRoutes).toEqual([]);
  });

  test('finishes the other scans when one fails', async () => {
    const [failing, other] = [await createPushedReceipt(), await createPushedReceipt()];
    createResponse = (url) =>
      url.includes(failing.id) ? buildErrorResponse(500, 'internal_error') : EXTRACTION_RESPONSE;

    await expect(uploadPendingImages(context)).rejects.toThrow(AxiosError);

    expect([getReceipt(failing.id).status, getReceipt(other.id).status]).toEqual(['processing', 'verified']);
  });

  test('repeats a failed extraction without uploading again', async () => {
    const { id } = await createPushedReceipt();
    createResponse = () =>
      requestedRoutes.length === 2 ? buildErrorResponse(503, 'extraction_unavailable') : EXTRACTION_RESPONSE;
    await expect(uploadPendingImages(context)).rejects.toThrow(AxiosError);

    await uploadPendingImages(context);

    expect(requestedRoutes).toEqual(['image', 'extract', 'extract']);
    expect(getReceipt(id).status).toBe('verified');
  });

  test('sends a refused image again only after Retry', async () => {
    const { id } = await createPushedReceipt();
    createResponse = () => buildErrorResponse(400, 'invalid_image');
    await uploadPendingImages(context);
    await uploadPendingImages(context);
    expect(requestedRoutes).toEqual(['image']);
    expect(countUnsyncedActions(device.database).pendingCount).toBe(0);

    device.staff.write(retryExtraction, id);
    await uploadPendingImages(context);

    expect(requestedRoutes).toEqual(['image', 'image']);
  });

  test('only uploads on a revoked device', async () => {
    await createPushedReceipt();
    updateDeviceState(device.database, { isRevoked: true });

    await uploadPendingImages(context);

    expect(requestedRoutes).toEqual(['image']);
  });

  test('discards the extraction of an image that was retaken meanwhile', async () => {
    const { id } = await createPushedReceipt();
    createResponse = (url) => {
      if (url.includes('/extract')) device.staff.write(replaceReceiptImage, id, buildStoredImage());
      return EXTRACTION_RESPONSE;
    };

    await uploadPendingImages(context);

    expect(getReceipt(id).extraction).toBeNull();
  });
});

describe("another device's image", () => {
  const receipt = buildExtractedReceipt();

  beforeEach(() => {
    context.stores.session.setState({ deviceToken: 'device-token' });
    createResponse = () => ({ status: 200, data: new ArrayBuffer(3) });
  });

  test('is downloaded once', async () => {
    await loadReceiptImage(context, context.client, receipt);
    const file = await loadReceiptImage(context, context.client, receipt);

    expect(requestedRoutes).toEqual(['image']);
    expect(await context.services.files.readBytes(file?.uri ?? '')).toHaveLength(3);
  });

  test('is not stored when the device signs out during the download', async () => {
    const download = loadReceiptImage(context, context.client, receipt);
    context.stores.session.setState({ deviceToken: null });
    await download;

    expect(await context.services.files.findImage(receipt.imageId)).toBeNull();
  });
});

describe('a pull', () => {
  function buildPageResponse(changes: Partial<Changes>, remainingCount = 0) {
    const entities = [...WRITABLE_ENTITIES, 'staffMember', 'device', 'retentionBatch'];
    const noChanges = Object.fromEntries(entities.map((entity) => [entity, []]));
    return {
      status: 200,
      data: { changes: { ...noChanges, ...changes }, cursor: 'next', remainingCount, serverTime: NOW },
    };
  }

  function pullChanges(changes: Partial<Changes>) {
    createResponse = () => buildPageResponse(changes);
    return pullRemoteChanges(context);
  }

  function scanAndPush() {
    const receipt = scanReceipt(device.staff);
    completePush();
    return receipt;
  }

  test('of the sale verifies the receipt that waits for it', async () => {
    const { id } = scanAndPush();

    await pullChanges({ transaction: [sale] });

    expect(listOutbox()).toMatchObject([{ payload: { data: { id, status: 'verified' } } }]);
  });

  test('that is interrupted leaves the evaluation to the next one', async () => {
    const { id } = scanAndPush();
    createResponse = (url) =>
      url.includes('next')
        ? buildErrorResponse(503, 'service_unavailable')
        : buildPageResponse({ transaction: [sale] }, 1);
    await expect(pullRemoteChanges(context)).rejects.toThrow(AxiosError);

    await pullChanges({});

    expect(getReceipt(id).status).toBe('verified');
  });

  test('of a receipt that another device has verified writes nothing', async () => {
    const receipt = scanAndPush();

    await pullChanges({
      transaction: [sale],
      receipt: [{ ...receipt, status: 'verified', reasons: [], matchedTransactionId: sale.id }],
    });

    expect(listOutbox()).toEqual([]);
  });

  test("accepts the server's choice of the original, although this device scanned earlier", async () => {
    device.seed('transaction', [sale]);
    const receipt = scanAndPush();
    const original = buildExtractedReceipt(
      {},
      { status: 'verified', matchedTransactionId: sale.id, createdAt: NOW + HOUR_MS },
    );

    await pullChanges({
      receipt: [
        original,
        {
          ...receipt,
          status: 'duplicate',
          reasons: ['duplicate_reference'],
          duplicateOfId: original.id,
          matchedTransactionId: null,
        },
      ],
    });

    expect(listOutbox()).toEqual([]);
  });

  test('does not repeat an evaluation that the server has rejected', async () => {
    const receipt = scanAndPush();
    await pullChanges({ transaction: [sale] });
    completePush('rejected');

    await pullChanges({ receipt: [receipt] });

    expect(listOutbox()).toEqual([]);
  });

  test('that restores a device writes nothing', async () => {
    updateDeviceState(device.database, { isRestoring: true });

    await pullChanges({ transaction: [sale], receipt: [buildExtractedReceipt()] });

    expect(listOutbox()).toEqual([]);
  });
});
