import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField, FormTextField } from '@/components/forms/form-fields';
import { Button, IconButton } from '@/components/ui/button';
import { AmountLine } from '@/components/ui/detail-line';
import { Column, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { formatQuantity, QUANTITY_SCALE } from '@/domain/line-items';
import { addUnits, type SaleLine, toLineItem } from '@/domain/sale-lines';
import { useShop } from '@/hooks/use-shop';

import type { SaleFormProps } from '../use-sale-form';
import { applyLineValues, formatLineValues, lineSchema } from './line-schema';

/** Longer than any valid amount, and short enough for the line's amount to stay finite. */
const MAX_PRICE_LENGTH = 16;

export function LineSheet({ form, line }: SaleFormProps & { line: SaleLine }): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  const { terms } = useShop();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: yupResolver(lineSchema),
    defaultValues: formatLineValues(line),
  });
  const editedLine = applyLineValues(line, useWatch({ control }));
  const isNew = !form.draft.lines.some(({ id }) => id === line.id);

  function stepQuantity(unitCount: number): void {
    const quantity = formatQuantity(addUnits(editedLine, unitCount).quantity);
    setValue('quantity', quantity, { shouldDirty: true, shouldValidate: true });
  }

  function applyLine(newLine: SaleLine): void {
    form.setLine(newLine);
    form.closeSheet();
  }

  const submitLine = handleSubmit((values) => applyLine(applyLineValues(line, values)));
  return (
    <Sheet
      title={isNew ? t('items.add', terms) : t('line.editTitle')}
      hasUnsavedInput={formState.isDirty}
      onClose={form.closeSheet}
    >
      <FormTextField control={control} name="name" label={t('line.name')} />
      <Row gap="sm" align="flex-end">
        <Column grow>
          <FormTextField
            control={control}
            name="quantity"
            label={t('line.quantity')}
            inputMode="decimal"
            selectTextOnFocus
            onSubmitEditing={() => submitLine()}
          />
        </Column>
        <IconButton
          icon="remove"
          color="accent"
          background="accentTint"
          label={t('items.decrease', { name: line.name })}
          disabled={editedLine.quantity <= QUANTITY_SCALE}
          onPress={() => stepQuantity(-1)}
        />
        <IconButton
          icon="add"
          color="accent"
          background="accentTint"
          label={t('items.increase', { name: line.name })}
          onPress={() => stepQuantity(1)}
        />
      </Row>
      <Row gap="sm" align="flex-start">
        <Column grow>
          <FormAmountField
            control={control}
            name="unitPrice"
            label={t('line.price', terms)}
            maxLength={MAX_PRICE_LENGTH}
            selectTextOnFocus
          />
        </Column>
        <Column grow>
          <FormTextField
            control={control}
            name="unit"
            label={t('line.unit')}
            autoCapitalize="none"
            isOptional
          />
        </Column>
      </Row>
      <AmountLine isTotal label={t('common:fields.amount')} amount={toLineItem(editedLine).amount} />
      <Row gap="sm">
        {!isNew && (
          <Button
            size="large"
            variant="danger"
            label={t('line.remove')}
            onPress={() => applyLine({ ...line, quantity: 0 })}
          />
        )}
        <Button
          size="large"
          grow
          label={t(isNew ? 'common:actions.add' : 'common:actions.done')}
          onPress={submitLine}
        />
      </Row>
    </Sheet>
  );
}
