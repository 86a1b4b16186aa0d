import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '@/components/transactions/category-chips';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { FieldFrame } from '@/components/ui/field-frame';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { MAX_LENGTH } from '@/domain/limits';
import { useShop } from '@/hooks/use-shop';

import type { SaleFormProps } from '../use-sale-form';

const TEXT_FIELDS = ['note', 'reference'] as const;

/** The text fields are uncontrolled, because the sheet's portal delivers `draft` one render late. */
export function DetailsSheet({ form: { draft, updateDraft, closeSheet } }: SaleFormProps): ReactNode {
  const { t } = useTranslation(['common', 'sales']);
  const { settings, isOwner, today } = useShop();
  const [initialDraft] = useState(draft);
  return (
    <Sheet title={t('sales:details')} onClose={closeSheet}>
      <FieldFrame label={t('fields.category')}>
        <CategoryChips
          categories={settings.saleCategories}
          value={draft.category}
          onChange={(category) => updateDraft({ category })}
        />
      </FieldFrame>
      {TEXT_FIELDS.map((name) => (
        <TextField
          key={name}
          isOptional
          label={t(`fields.${name}`)}
          maxLength={MAX_LENGTH[name]}
          defaultValue={initialDraft[name]}
          onChangeText={(text) => updateDraft({ [name]: text })}
        />
      ))}
      {isOwner && (
        <DateField
          label={t('fields.date')}
          placeholder={t('dates.today')}
          value={draft.date}
          maximumDate={today}
          onChange={(date) => updateDraft({ date: date === today ? null : date })}
        />
      )}
      <Button size="large" label={t('actions.done')} onPress={closeSheet} />
    </Sheet>
  );
}
