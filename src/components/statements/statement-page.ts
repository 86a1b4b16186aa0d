import { partition } from 'es-toolkit';

import { renderDocumentPage } from '@/components/documents/document-page';
import { type Html, html } from '@/components/documents/html';
import type { Shop } from '@/db/repositories/shop';
import { formatDate } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import { formatPhone } from '@/domain/phone';
import { type Statement, type StatementLine, sumBalanceChanges } from '@/domain/statement';
import { i18n } from '@/locales';

import {
  describeBroughtForward,
  describeClosingBalance,
  describeDueDate,
  describeLine,
  describeOverdueAmount,
  describePeriod,
} from './statement-labels';

function renderSummary(statement: Statement): Html {
  const { name, phoneE164 } = statement.customer;
  return html`<div class="row">
    <div>
      <div class="overline">${i18n.t('statements:recipient')}</div>
      <h2>${name}</h2>
      <p class="muted">${phoneE164 && formatPhone(phoneE164)}</p>
    </div>
    <div class="number">
      <div class="overline">${describeClosingBalance(statement)}</div>
      <div class="figure">${formatAmount(Math.abs(statement.closingBalance))}</div>
      <p class="muted">${describeOverdueAmount(statement)}</p>
    </div>
  </div>`;
}

function renderAmountCells(...amounts: (number | null)[]): Html[] {
  return amounts.map((amount) => html`<td class="number">${amount !== null && formatAmount(amount)}</td>`);
}

function renderLine(line: StatementLine): Html {
  const { balanceChange, balance } = line;
  return html`<tr>
    <td class="nowrap muted">${formatDate(line.date)}</td>
    <td>${describeLine(line)} <span class="nowrap muted">${describeDueDate(line)}</span></td>
    ${balanceChange > 0 ? renderAmountCells(balanceChange, null, balance) : renderAmountCells(null, -balanceChange, balance)}
  </tr>`;
}

function renderTable(statement: Statement): Html {
  const t = i18n.getFixedT(null, 'statements');
  const { lines, broughtForward, closingBalance } = statement;
  const [increases, decreases] = partition(lines, (line) => line.balanceChange > 0);
  return html`<table>
    <thead>
      <tr>
        <th>${t('columns.date')}</th>
        <th style="width: 100%">${t('columns.details')}</th>
        <th class="number">${t('columns.charged')}</th>
        <th class="number">${t('columns.settled')}</th>
        <th class="number">${t('columns.balance')}</th>
      </tr>
    </thead>
    <tbody>
      <tr>
        <td colspan="2">${describeBroughtForward(statement)}</td>
        ${renderAmountCells(null, null, broughtForward)}
      </tr>
      ${lines.map(renderLine)}
      ${
        lines.length === 0 &&
        html`<tr>
          <td colspan="5" class="muted">${t('noEntries')}</td>
        </tr>`
      }
      <tr class="total">
        <td colspan="2">${t('total')}</td>
        ${renderAmountCells(sumBalanceChanges(increases), -sumBalanceChanges(decreases), closingBalance)}
      </tr>
    </tbody>
  </table>`;
}

/** Returns the HTML that `sharing.renderPdf` prints. */
export function renderStatementPage(shop: Shop, statement: Statement): string {
  return renderDocumentPage({
    shop,
    title: i18n.t('statements:title'),
    caption: describePeriod(statement),
    body: html`${renderSummary(statement)}${renderTable(statement)}`,
  });
}
