import { renderDocumentPage } from '@/components/documents/document-page';
import { type Html, html } from '@/components/documents/html';
import type { Shop } from '@/db/repositories/shop';
import { formatQuantity } from '@/domain/line-items';
import { formatAmount, formatAmountDigits } from '@/domain/money';
import type { LineItem } from '@/domain/records';
import { i18n } from '@/locales';

import type { AmountRow, DocumentContent } from './document-content';

function renderHeadings(): Html {
  const t = i18n.getFixedT(null, 'sales', 'document.columns');
  return html`<thead>
    <tr>
      <th>${t('index')}</th>
      <th>${t('name')}</th>
      <th class="number">${t('quantity')}</th>
      <th class="number">${t('rate')}</th>
      <th class="number">${t('amount')}</th>
    </tr>
  </thead>`;
}

function renderItem({ name, quantity, unit, unitPrice, amount }: LineItem, index: number): Html {
  return html`<tr>
    <td class="muted nowrap">${String(index + 1)}</td>
    <td>${name}</td>
    <td class="number">${formatQuantity(quantity, unit)}</td>
    <td class="number">${formatAmountDigits(unitPrice)}</td>
    <td class="number">${formatAmountDigits(amount)}</td>
  </tr>`;
}

function renderAmountRow({ label, amount, isTotal }: AmountRow): Html {
  return html`<tr class="${isTotal ? 'total' : 'muted'}">
    <td class="number" colspan="4">${label}</td>
    <td class="number">${formatAmount(amount)}</td>
  </tr>`;
}

export function renderBillPage(content: DocumentContent, shop: Shop): string {
  const { voidNotice, facts, items, amountGroups } = content;
  const factBlocks = facts.map(
    ({ label, value }) =>
      html`<div>
        <div class="overline">${label}</div>
        <h2>${value}</h2>
      </div>`,
  );
  const body = html`${voidNotice && html`<h2>${voidNotice}</h2>`}
    <div class="row" style="flex-wrap: wrap">${factBlocks}</div>
    <table>
      ${items.length > 0 && renderHeadings()}
      <tbody>
        ${items.map(renderItem)} ${amountGroups.flat().map(renderAmountRow)}
      </tbody>
    </table>`;
  return renderDocumentPage({ ...content, shop, body });
}
