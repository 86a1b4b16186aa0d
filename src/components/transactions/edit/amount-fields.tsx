import type { ReactNode } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormAmountField, FormTextField } from '@/components/forms/form-fields';
import { AmountText } from '@/components/ui/amount-text';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { AmountLine } from '@/components/ui/detail-line';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { EntryDetails } from '@/db/repositories/entry-details';

import { computeItemizedRemainder, computeItemizedTotal, type EntryValues, parseItem } from './entry-form';

export interface EntryFieldsProps {
  control: Control<EntryValues>;
  details: EntryDetails;
}

export function PartAmountFields({ control, details: { entry, parts } }: EntryFieldsProps): ReactNode {
  const { t } = useTranslation('transactions');
  const [typedParts, editedMethod] = useWatch({ control, name: ['typedParts', 'method'] });
  return typedParts.map(({ partId }, index) => {
    const method = parts.find((part) => part.id === partId && part.id !== entry.id)?.method ?? editedMethod;
    const label = parts.length > 1 ? t(`edit.parts.${method}`) : t('fields.amount');
    return (
      <FormAmountField key={partId} control={control} name={`typedParts.${index}.amount`} label={label} />
    );
  });
}

interface ItemFieldsProps {
  control: Control<EntryValues>;
  index: number;
  item: EntryValues['items'][number];
  onRemove: () => void;
}

function ItemFields({ control, index, item, onRemove }: ItemFieldsProps): ReactNode {
  const { t } = useTranslation('transactions');
  const { name, unit, amount } = parseItem(item);
  return (
    <Column role="group" aria-label={name} gap="xs">
      <Row gap="xs" style={styles.itemHeading}>
        <Text variant="strong" numberOfLines={2} grow>
          {name}
        </Text>
        <AmountText amount={amount} />
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('edit.removeItem', { name })}
          onPress={onRemove}
        />
      </Row>
      <Row gap="md" align="flex-start">
        <Column grow>
          <FormTextField
            control={control}
            name={`items.${index}.quantity`}
            label={unit ? t('edit.quantityInUnit', { unit }) : t('edit.quantity')}
            inputMode="decimal"
          />
        </Column>
        <Column grow>
          <FormAmountField control={control} name={`items.${index}.unitPrice`} label={t('edit.price')} />
        </Column>
      </Row>
    </Column>
  );
}

/** The total follows from these fields and cannot be typed, so it never contradicts the items. */
export function ItemizedAmountFields({ control, details }: EntryFieldsProps): ReactNode {
  const { t } = useTranslation('transactions');
  const { fields, remove } = useFieldArray({ control, name: 'items' });
  const [items, unitemizedAmount, discount, typedParts, method] = useWatch({
    control,
    name: ['items', 'unitemizedAmount', 'discount', 'typedParts', 'method'],
  });
  const values = { items, unitemizedAmount, discount, typedParts };
  const remainder = computeItemizedRemainder(values);
  const color = remainder > 0 ? 'text' : 'negative';
  return (
    <Card>
      {fields.map((field, index) => (
        <Column key={field.id} gap="lg">
          <ItemFields
            control={control}
            index={index}
            item={items[index] ?? field}
            onRemove={() => remove(index)}
          />
          <Divider />
        </Column>
      ))}
      <Row gap="md" align="flex-start">
        <Column grow>
          <FormAmountField control={control} name="unitemizedAmount" label={t('items.unitemized')} />
        </Column>
        <Column grow>
          <FormAmountField control={control} name="discount" label={t('fields.discount')} />
        </Column>
      </Row>
      <AmountLine isTotal label={t('items.total')} amount={computeItemizedTotal(values)} color={color} />
      <PartAmountFields control={control} details={details} />
      {typedParts.length > 0 && (
        <AmountLine label={t(`edit.parts.${method}`)} amount={remainder} color={color} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ itemHeading: { marginTop: -SPACING.sm, marginRight: -SPACING.md } });
