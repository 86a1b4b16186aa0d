import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LimitBar } from '@/components/customers/limit-bar';
import { AmountLine } from '@/components/ui/detail-line';
import { Column } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import { DEFAULT_PAYMENT_TERM_DAYS } from '@/domain/open-debts';
import { sumByMethod } from '@/domain/sale-draft';
import { useShop } from '@/hooks/use-shop';

import { CustomerCard } from './customer-card';
import type { SaleFormProps } from './use-sale-form';

/** A `CustomerCard` with the terms, and with the balance and limit as they would be after this sale. */
export function AccountCard({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation('sales');
  const { hasPaymentTerms } = useShop().profile.features;
  const { customer, payments } = form;
  if (customer === null) return <CustomerCard form={form} />;

  const creditAmount = sumByMethod(payments, 'credit');
  const newBalance = customer.balance + creditAmount;
  const termsText = t('customer.terms', { count: customer.paymentTermDays ?? DEFAULT_PAYMENT_TERM_DAYS });
  return (
    <CustomerCard form={form} detail={hasPaymentTerms ? termsText : undefined}>
      {(creditAmount > 0 || customer.creditLimit !== null) && (
        <Column gap="sm" style={styles.balance}>
          {creditAmount > 0 && (
            <AmountLine
              label={t(newBalance < 0 ? 'document.advanceLeft' : 'document.newBalance')}
              amount={Math.abs(newBalance)}
            />
          )}
          <LimitBar balance={newBalance} limit={customer.creditLimit} />
        </Column>
      )}
    </CustomerCard>
  );
}

const styles = StyleSheet.create({ balance: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
