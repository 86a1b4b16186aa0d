import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { METHOD_ICONS } from '@/components/transactions/entry-appearance';
import { AmountText } from '@/components/ui/amount-text';
import { Card, Section } from '@/components/ui/card';
import { AmountLine } from '@/components/ui/detail-line';
import { Avatar, Icon } from '@/components/ui/icon';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { AuthorTotal, DaySummary } from '@/db/repositories/day-close';
import type { MethodKindTotals } from '@/db/repositories/totals';
import type { EntryFilterParameters } from '@/domain/entry-filter';
import { formatAmount } from '@/domain/money';
import { useMemberName, useShop } from '@/hooks/use-shop';

function AuthorRow({ memberId, revenue, cashEffect }: AuthorTotal): ReactNode {
  const { t } = useTranslation(['cash', 'common']);
  const name = useMemberName(memberId);
  const params: EntryFilterParameters = {
    startDate: useShop().today,
    ...(memberId ? { memberId } : { source: 'till' }),
  };
  return (
    <ItemRow
      icon="calculator"
      leading={name === null ? undefined : <Avatar name={name} />}
      title={name ?? t('common:entry.till')}
      caption={t('close.cashEffect', { amount: formatAmount(cashEffect) })}
      trailing={<AmountText amount={revenue} />}
      onPress={() => router.push({ pathname: '/transactions', params })}
    />
  );
}

const TOTAL_NAMES = ['revenue', 'repayments', 'expenses', 'supplierPayments'] as const;

function MethodLines({ totals }: { totals: MethodKindTotals }): ReactNode {
  const { t } = useTranslation(['cash', 'common']);
  const label = t(`common:methods.${totals.method}`);
  const names = TOTAL_NAMES.filter((name) => totals[name] > 0);
  if (names.length === 0) return null;
  return (
    <Column role="group" aria-label={label} gap="xs">
      <Row gap="sm">
        <Icon name={METHOD_ICONS[totals.method]} size={18} color="accent" />
        <Text variant="strong">{label}</Text>
      </Row>
      {names.map((name) => (
        <AmountLine
          key={name}
          label={t(`close.totals.${name}`)}
          amount={name === 'revenue' || name === 'repayments' ? totals[name] : -totals[name]}
        />
      ))}
    </Column>
  );
}

export function DayTotals({ summary: { methodTotals, authorTotals } }: { summary: DaySummary }): ReactNode {
  const { t } = useTranslation('cash');
  if (authorTotals.length === 0) return null;
  return (
    <>
      <Section title={t('close.byMethod')}>
        <Card gap="lg">
          {methodTotals.map((totals) => (
            <MethodLines key={totals.method} totals={totals} />
          ))}
        </Card>
      </Section>
      <Section title={t('close.byMember')}>
        <RowGroup>
          {authorTotals.map((total) => (
            <AuthorRow key={total.memberId} {...total} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
