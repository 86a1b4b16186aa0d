import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/form-fields';
import { ChipGroup } from '@/components/ui/chip';
import { Column } from '@/components/ui/layout';
import { suggestSuppliers } from '@/db/repositories/payable-lists';
import { useLocalQuery } from '@/hooks/use-local-query';

/** A supplier's name, with the matching recent suppliers one tap away. */
export function SupplierField<Values extends FieldValues>(binding: {
  control: Control<Values>;
  name: FieldPath<Values>;
}): ReactNode {
  const { t } = useTranslation('payables');
  const { value, onChange } = useController(binding).field;
  const { data: names = [] } = useLocalQuery(['supplierSuggestions', value], (context) =>
    suggestSuppliers(context, value),
  );
  return (
    <Column gap="xs">
      <FormTextField {...binding} label={t('fields.supplier')} autoCapitalize="words" />
      {names.length > 0 && (
        <ChipGroup
          label={t('fields.recentSuppliers')}
          options={names.map((name) => ({ value: name, label: name }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
