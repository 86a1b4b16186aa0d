import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/date-field';
import { toTimestamp } from '@/domain/dates';
import { getDefaultDueDate } from '@/domain/open-debts';
import { useShop } from '@/hooks/use-shop';

import type { SaleFormProps } from './use-sale-form';

export function DueDateField({ form: { draft, customer, updateDraft } }: SaleFormProps): ReactNode {
  const { t } = useTranslation('sales');
  const { profile, terms, today } = useShop();
  const { hasPaymentTerms } = profile.features;
  const saleDate = draft.date ?? today;
  const termsDueDate =
    hasPaymentTerms && customer ? getDefaultDueDate(customer, toTimestamp(saleDate)) : null;
  return (
    <DateField
      label={t('payment.dueDate', terms)}
      isOptional={!hasPaymentTerms}
      value={draft.dueDate ?? termsDueDate}
      minimumDate={saleDate}
      onChange={(dueDate) => updateDraft({ dueDate })}
      onClear={draft.dueDate === null ? undefined : () => updateDraft({ dueDate: null })}
    />
  );
}
