import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useShop } from '@/hooks/use-shop';

import { FormDateField } from './form-fields';

/** Backdates a new entry; null stands for today. Renders nothing for staff, who cannot backdate. */
export function EntryDateField<Values extends FieldValues>(binding: {
  control: Control<Values>;
  name: FieldPath<Values>;
}): ReactNode {
  const { t } = useTranslation();
  const { isOwner, today } = useShop();
  if (!isOwner) return null;
  return (
    <FormDateField {...binding} label={t('fields.date')} placeholder={t('dates.today')} maximumDate={today} />
  );
}
