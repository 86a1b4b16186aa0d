import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';

import { FormAmountField, FormDateField, FormTextField } from '@/components/forms/form-fields';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { correctReceiptFields } from '@/db/repositories/receipts';
import { type FieldName, getField, isConfident } from '@/domain/receipts/fields';
import type { Receipt } from '@/domain/records';
import { showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useShop } from '@/hooks/use-shop';

import { getStatusAppearance } from '../status-appearance';
import { FieldRegion } from './field-region';
import { createFieldSchema, type FieldTexts, toFieldTexts, toFieldValues } from './field-schema';

function maskTime(text: string): string {
  return formatWithMask({ text, mask: [/\d/, /\d/, ':', /\d/, /\d/] }).masked;
}

function FieldInput({ control, name }: { control: Control<FieldTexts>; name: FieldName }): ReactNode {
  const { t } = useTranslation('receipts');
  const props = { control, name, label: t(`field.names.${name}`) };
  switch (name) {
    case 'amount':
      return <FormAmountField {...props} />;
    case 'date':
      return <FormDateField {...props} />;
    case 'time':
      return (
        <FormTextField {...props} inputMode="numeric" applyMask={maskTime} hint={t('field.timeFormat')} />
      );
    case 'payeeAccountEnding':
      return <FormTextField {...props} inputMode="numeric" hint={t('field.endingFormat')} />;
    case 'reference':
      return <FormTextField {...props} autoCapitalize="characters" autoCorrect={false} />;
    default:
      return <FormTextField {...props} autoCapitalize="words" autoCorrect={false} />;
  }
}

interface FieldSheetProps {
  receipt: Receipt;
  names: [FieldName, ...FieldName[]];
  onClose: () => void;
}

/** Corrects fields, or confirms an uncertain one when it is saved unchanged. */
export function FieldSheet({ receipt, names, onClose }: FieldSheetProps): ReactNode {
  const { t } = useTranslation(['receipts', 'common']);
  const { isOwner } = useShop();
  const { extracted, isUncertain } = getField(receipt, names[0]);
  const { control, handleSubmit, formState } = useForm<FieldTexts>({
    resolver: yupResolver(createFieldSchema(names)),
    defaultValues: toFieldTexts(receipt),
  });
  const saveFields = useLocalMutation(
    (context, texts: FieldTexts) => correctReceiptFields(context, receipt.id, toFieldValues(texts, names)),
    (savedReceipt) => {
      onClose();
      // The status is usually scrolled out of view by now.
      showToast(t('field.saved', { status: t(`statuses.${getStatusAppearance(savedReceipt).name}`) }));
    },
  );

  return (
    <Sheet title={t('field.sheetTitle')} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      {extracted?.box && <FieldRegion receipt={receipt} box={extracted.box} />}
      {names.map((name) => (
        <FieldInput key={name} control={control} name={name} />
      ))}
      {receipt.extraction === null && <Notice message={t('field.provisional')} />}
      {!isOwner && isConfident(extracted) && <Notice message={t('field.ownerReviews')} />}
      <Button
        size="large"
        label={!formState.isDirty && isUncertain ? t('field.confirm') : t('common:actions.save')}
        onPress={handleSubmit((texts) => saveFields(texts))}
      />
    </Sheet>
  );
}
