import { readFileSync } from 'node:fs';

import { range } from 'es-toolkit';

import { buildLineItem } from '@dev/factories';

import { LedgerPage, pushLedger } from '../pages/ledger-page';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

const OUTPUT_DIRECTORY = 'screenshots/documents';
const ITEMS = ['Red rice', 'Datshi', 'Green chillies', 'Eggs'].map((name) => buildLineItem({ name }));

test.use({
  shopOptions: {
    settings: {
      phone: '+97517604182',
      address: 'Chang Lam, Thimphu',
      paymentInstructions: 'Bank of Bhutan 200 114 821\nKarma Dorji',
      paymentQrImage: `data:image/png;base64,${readFileSync('e2e/screens/payment-qr.png', 'base64')}`,
    },
  },
});

for (const { entryCount, name } of [
  { entryCount: 0, name: 'Tashi <b>& Sons' },
  { entryCount: 10, name: 'བཀྲ་ཤིས་དབང་མོ།' },
  { entryCount: 300, name: 'Karma Wangmo' },
]) {
  test(`statement with ${entryCount} entries`, async ({ app, page, shop }) => {
    const ledger = new LedgerPage(app);
    const entries = range(entryCount).map((index) => ({
      ageInDays: entryCount - index,
      ...(index % 3 === 2
        ? { kind: 'repayment' as const, amount: 800_00 }
        : { amount: 420_50 + (index % 7) * 35_00, items: ITEMS.slice(0, index % 5) }),
    }));
    await pushLedger(shop, { name, phoneE164: entryCount === 0 ? null : '+97517112233' }, entries);
    await app.signIn(shop);
    await ledger.openLedger(name);
    await ledger.selectMenuAction('Statement');
    await app.pressButton('Choose dates');
    await app.pressButton('All dates');
    await captureScreen(app, `statement-${entryCount}`);

    await app.pressButton('Image');
    const download = page.waitForEvent('download');
    await ledger.shareSheet.getByRole('link').click();
    await (await download).saveAs(`${OUTPUT_DIRECTORY}/statement-${entryCount}.png`);
    await app.pressButton('Close', ledger.shareSheet);

    const pageHtml = await ledger.sharePdf();
    const printPage = await page.context().newPage();
    await printPage.setContent(pageHtml);
    await printPage.pdf({ path: `${OUTPUT_DIRECTORY}/statement-${entryCount}.pdf`, preferCSSPageSize: true });
  });
}
