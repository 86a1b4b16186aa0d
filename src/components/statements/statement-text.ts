import { compact } from 'es-toolkit';

import { formatMessageFooter } from '@/components/documents/shop-details';
import type { Shop } from '@/db/repositories/shop';
import { formatDate } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import type { Statement, StatementLine } from '@/domain/statement';
import { i18n } from '@/locales';

import {
  describeBroughtForward,
  describeClosingBalance,
  describeLine,
  describeOverdueAmount,
  describePeriod,
} from './statement-labels';

function formatLine(line: StatementLine): string {
  const sign = line.balanceChange > 0 ? '+' : '';
  return `${formatDate(line.date, 'D MMM')}  ${sign}${formatAmount(line.balanceChange)}  ${describeLine(line)}`;
}

function formatMessage(shop: Shop, statement: Statement, details: string[]): string {
  const heading = i18n.t('statements:textHeading', {
    name: statement.customer.name,
    period: describePeriod(statement),
  });
  const closingLines = compact([
    `${describeClosingBalance(statement)}: ${formatAmount(Math.abs(statement.closingBalance))}`,
    describeOverdueAmount(statement),
  ]);
  return compact([heading, details.join('\n'), closingLines.join('\n'), formatMessageFooter(shop)]).join(
    '\n\n',
  );
}

export function formatStatementText(shop: Shop, statement: Statement): string {
  const broughtForward = `${describeBroughtForward(statement)}: ${formatAmount(statement.broughtForward)}`;
  return formatMessage(shop, statement, [broughtForward, ...statement.lines.map(formatLine)]);
}

/** Omits the entries, because an SMS is charged by length. */
export function formatStatementSms(shop: Shop, statement: Statement): string {
  return formatMessage(shop, statement, []);
}
