import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillStateBadge } from '@/components/customers/bill-status-badge';
import { describeRunningBalance } from '@/components/customers/customer-labels';
import { getStatusBadge } from '@/components/transactions/entry-appearance';
import { describeItems } from '@/components/transactions/entry-row';
import { Badge } from '@/components/ui/badge';
import { formatShortDate } from '@/components/ui/date-labels';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { InitialBalance, LedgerEntry } from '@/db/repositories/ledger';
import { formatTime, toLocalDate } from '@/domain/dates';
import { getBalanceEffect } from '@/domain/effects';
import { formatAmountDigits } from '@/domain/money';
import { useShop } from '@/hooks/use-shop';

import { LedgerColumns } from './ledger-columns';

function BillProgress({ entry: { billStatus, amount } }: { entry: LedgerEntry }): ReactNode {
  const { t } = useTranslation('customers');
  if (billStatus === null) return null;
  return (
    <>
      <BillStateBadge state={billStatus.state} />
      {billStatus.state !== 'paid' && billStatus.remainingAmount < amount && (
        <Text variant="caption" color="secondary">
          {t('limit.left', { amount: formatAmountDigits(billStatus.remainingAmount) })}
        </Text>
      )}
    </>
  );
}

function useEntryTitle(entry: LedgerEntry): string {
  const { t } = useTranslation(['customers', 'common', 'statements']);
  const { terms } = useShop();
  if (entry.kind === 'repayment')
    return t('ledger.repayment', { method: t(`common:methods.${entry.method}`) });
  if (entry.billNumber !== null) return t('statements:line.bill', { number: entry.billNumber });
  return describeItems(entry) ?? t(`common:kinds.${entry.kind}`, terms);
}

export function LedgerEntryRow({ entry }: { entry: LedgerEntry }): ReactNode {
  const { t } = useTranslation(['customers', 'statements']);
  const { today, profile } = useShop();
  const title = useEntryTitle(entry);
  const date = toLocalDate(entry.occurredAt);
  const badge = getStatusBadge(entry);
  const billStatus = profile.features.hasPaymentTerms || entry.dueDate !== null ? entry.billStatus : null;
  return (
    <Touchable pressedScale={0.985} onPress={() => router.push(`/transactions/${entry.id}`)}>
      <LedgerColumns
        balanceChange={getBalanceEffect({ ...entry, voided: false })}
        isVoided={entry.voided}
        status={
          <>
            {badge && <Badge {...badge} />}
            {billStatus && <BillProgress entry={entry} />}
          </>
        }
      >
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(entry.note) && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {entry.note}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {date === today
            ? t('ledger.todayAt', { time: formatTime(entry.occurredAt) })
            : formatShortDate(date, today)}
        </Text>
        {billStatus && billStatus.state !== 'paid' && (
          <Text variant="caption" color={billStatus.state === 'overdue' ? 'negative' : 'muted'}>
            {t('statements:line.due', { date: formatShortDate(billStatus.dueDate, today) })}
          </Text>
        )}
        <Text variant="caption" color="secondary">
          {describeRunningBalance(entry.balance)}
        </Text>
      </LedgerColumns>
    </Touchable>
  );
}

export function InitialBalanceRow({ id, balance }: InitialBalance): ReactNode {
  const { t } = useTranslation('customers');
  return (
    <Column role="group" aria-label={t(`ledger.${id}`)}>
      <LedgerColumns balanceChange={balance}>
        <Text variant="label">{t(`ledger.${id}`)}</Text>
      </LedgerColumns>
    </Column>
  );
}
