import path from 'node:path';

import { expect, type Locator } from '@playwright/test';

import type { Extraction } from '@/api/generated';
import type { Transaction } from '@/domain/records';
import { buildTransaction } from '@dev/factories';
import { PAYEE_ACCOUNT_ENDING } from '@dev/seed/sample-sale';
import type { ShopClient, ShopOptions } from '@dev/seed/shop-client';
import { SAMPLES_DIRECTORY } from '@dev/stack/config';

import type { App } from '../support/app';

/** The shop that the sample payment screens pay. */
export const PAYEE_SHOP_OPTIONS: ShopOptions = { settings: { payeeAccountEndings: [PAYEE_ACCOUNT_ENDING] } };
export const EXTRACT_ROUTE = '**/receipts/*/extract?*';

export function getSamplePath(fileName: string): string {
  return path.join(SAMPLES_DIRECTORY, fileName);
}

/** By default, pushes the sale that "matching-payment.png" pays for. */
export async function pushBankSale(
  shop: ShopClient,
  overrides: Partial<Transaction> = {},
): Promise<Transaction> {
  const sale = buildTransaction({ ...shop.author, method: 'bank', amount: 750_00, ...overrides });
  await shop.pushRecords('transaction', [sale]);
  return sale;
}

export class ReceiptsPage {
  readonly status: Locator;

  constructor(private readonly app: App) {
    this.status = app.getSection('Status');
  }

  getFieldRow(name: string): Locator {
    return this.app.getRow(new RegExp(`^${name}`), this.app.getSection('On the receipt'));
  }

  /** Starts on the scan screen. */
  async pickFiles(files: Parameters<Locator['setInputFiles']>[0]): Promise<void> {
    await this.app.pressButton('Photo library');
    await this.app.getDialog('Photo library').getByLabel('Choose a file').setInputFiles(files);
  }

  /** Starts on Home, on the list or on a finished result. */
  async scanSample(fileName: string): Promise<void> {
    await this.app.pressButton(/^Scan (receipt|next)$/);
    await this.pickFiles(getSamplePath(fileName));
  }

  /** In a browser, the camera reports that it is ready before its first frame. */
  async takePhoto(): Promise<void> {
    await this.app.page.waitForFunction(
      () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
    );
    await this.app.pressButton('Take photo');
  }

  async chooseAction(label: string): Promise<void> {
    await this.app.pressButton('More actions');
    await this.app.pressButton(label, this.app.getDialog('More actions'));
  }

  async expectStatus(heading: string): Promise<void> {
    await expect(this.status.getByRole('heading')).toHaveText(heading);
  }

  /** Alters the server's next extraction, for a result that no sample image gives reliably. */
  async alterNextExtraction(
    alterFields: (fields: Extraction['fields']) => Partial<Extraction['fields']>,
  ): Promise<void> {
    await this.app.page.route(
      EXTRACT_ROUTE,
      async (route) => {
        const response = await route.fetch();
        const extraction: Extraction = await response.json();
        const fields = { ...extraction.fields, ...alterFields(extraction.fields) };
        await route.fulfill({ response, json: { ...extraction, fields } });
      },
      { times: 1 },
    );
  }

  async failExtractions(): Promise<void> {
    const error = { code: 'extraction_unavailable', message: 'the worker did not answer', details: {} };
    await this.app.page.route(EXTRACT_ROUTE, (route) => route.fulfill({ status: 503, json: { error } }));
  }

  /** Chromium's fake camera grants itself the permission, so the page is told otherwise. */
  async denyCameraPermission(): Promise<void> {
    await this.app.page.evaluate(() => {
      Object.assign(navigator.permissions, { query: async () => ({ state: 'denied' }) });
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied'));
    });
  }
}
