import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BALANCE_TONES,
  describeRunningBalance,
  getBalanceState,
} from '@/components/customers/customer-labels';
import { AmountText } from '@/components/ui/amount-text';
import { AmountLine } from '@/components/ui/detail-line';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { formatDate } from '@/domain/dates';
import { formatPhone } from '@/domain/phone';
import type { Statement, StatementLine } from '@/domain/statement';
import { useTheme } from '@/hooks/use-theme';

import {
  describeBroughtForward,
  describeClosingBalance,
  describeDueDate,
  describeLine,
  describeOverdueAmount,
} from './statement-labels';

function BalanceSummary({ statement }: { statement: Statement }): ReactNode {
  const tone = BALANCE_TONES[getBalanceState(statement.closingBalance)];
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <Column style={[styles.summary, { backgroundColor }]}>
      <Text variant="label" color={tone}>
        {describeClosingBalance(statement)}
      </Text>
      <AmountText amount={Math.abs(statement.closingBalance)} variant="display" />
      {statement.overdueAmount > 0 && (
        <Text variant="label" color="negative">
          {describeOverdueAmount(statement)}
        </Text>
      )}
    </Column>
  );
}

function LineRow({ line }: { line: StatementLine }): ReactNode {
  return (
    <Column gap="sm">
      <Column>
        <Row gap="md" align="flex-start">
          <Text variant="footnote" numberOfLines={2} grow>
            {describeLine(line)}
          </Text>
          <AmountText
            isSigned
            amount={line.balanceChange}
            variant="label"
            color={line.balanceChange > 0 ? 'text' : 'positive'}
          />
        </Row>
        <Row gap="md" align="flex-start">
          <Text variant="caption" color="muted" grow>
            {compact([formatDate(line.date), describeDueDate(line)]).join(' · ')}
          </Text>
          <Text variant="caption" color="muted">
            {describeRunningBalance(line.balance)}
          </Text>
        </Row>
      </Column>
      <Divider />
    </Column>
  );
}

/** The content of a statement's `DocumentPaper`. The balance comes first, where a chat preview shows it. */
export function StatementBody({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation('statements');
  const { customer, lines, broughtForward, closingBalance } = statement;
  return (
    <>
      <Column>
        <Text variant="subtitle">{customer.name}</Text>
        {customer.phoneE164 !== null && (
          <Text variant="footnote" color="muted">
            {formatPhone(customer.phoneE164)}
          </Text>
        )}
      </Column>
      <BalanceSummary statement={statement} />
      <Column gap="sm">
        <Row gap="md" role="group" aria-label={describeBroughtForward(statement)}>
          <Text variant="label" color="secondary" grow>
            {describeBroughtForward(statement)}
          </Text>
          <AmountText amount={broughtForward} variant="label" />
        </Row>
        <Divider />
        {lines.map((line) => (
          <LineRow key={line.id} line={line} />
        ))}
        {lines.length === 0 && (
          <Text variant="footnote" color="muted">
            {t('noEntries')}
          </Text>
        )}
        <AmountLine isTotal label={describeClosingBalance(statement)} amount={Math.abs(closingBalance)} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ summary: { padding: SPACING.md, borderRadius: RADIUS.md } });
