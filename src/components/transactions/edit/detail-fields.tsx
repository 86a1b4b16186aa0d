import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerField } from '@/components/customers/customer-field';
import { FormDateField, FormTextField } from '@/components/forms/form-fields';
import { ChipGroup } from '@/components/ui/chip';
import { FieldFrame } from '@/components/ui/field-frame';
import { isRevenueKind } from '@/domain/effects';
import { listAllowedMethods } from '@/domain/entry-correction';
import { useShop } from '@/hooks/use-shop';

import { CategoryChips } from '../category-chips';
import { MethodControl } from '../method-control';
import type { EntryFieldsProps } from './amount-fields';
import { isCustomerRequired } from './entry-form';

function WorkerField({ control, details: { entry } }: EntryFieldsProps): ReactNode {
  const { t } = useTranslation('transactions');
  const { members, profile } = useShop();
  const { field } = useController({ control, name: 'servedBy' });
  if (entry.servedBy === null && profile.features.saleEntry !== 'priceList') return null;
  const options = members
    .filter(({ id, active }) => active || id === entry.servedBy)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FieldFrame label={t('fields.servedBy')}>
      <ChipGroup
        label={t('fields.servedBy')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

/** Every field of an entry apart from its amounts, as far as its kind has it. */
export function DetailFields({ control, details }: EntryFieldsProps): ReactNode {
  const { t } = useTranslation('transactions');
  const { settings, today } = useShop();
  const { field: method } = useController({ control, name: 'method' });
  const { field: category } = useController({ control, name: 'category' });
  const { field: customer, fieldState: customerState } = useController({ control, name: 'customerId' });
  const { entry } = details;
  const isSale = isRevenueKind(entry.kind);
  const needsCustomer = isCustomerRequired(details, method.value);
  const methods = listAllowedMethods(entry);
  return (
    <>
      {methods.length > 1 && (
        <FieldFrame label={t('fields.method')}>
          <MethodControl methods={methods} value={method.value} onChange={method.onChange} />
        </FieldFrame>
      )}
      {(isSale || needsCustomer) && (
        <CustomerField
          value={customer.value}
          onChange={customer.onChange}
          error={needsCustomer ? customerState.error?.message : undefined}
          isOptional={!needsCustomer}
        />
      )}
      {(isSale || entry.kind === 'expense') && (
        <FieldFrame label={t('fields.category')}>
          <CategoryChips
            categories={isSale ? settings.saleCategories : settings.expenseCategories}
            value={category.value}
            onChange={category.onChange}
          />
        </FieldFrame>
      )}
      {isSale && <WorkerField control={control} details={details} />}
      <FormDateField control={control} name="date" label={t('fields.occurredAt')} maximumDate={today} />
      {isSale && method.value === 'credit' && (
        <FormDateField control={control} name="dueDate" label={t('fields.dueDate')} isOptional />
      )}
      <FormTextField control={control} name="reference" label={t('fields.reference')} isOptional />
      <FormTextField control={control} name="note" label={t('fields.note')} isOptional />
    </>
  );
}
