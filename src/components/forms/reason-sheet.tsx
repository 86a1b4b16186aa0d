import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { MAX_LENGTH } from '@/domain/limits';

import { FormTextField } from './form-fields';
import { createRequiredTextRule } from './rules';

const schema = object({ reason: createRequiredTextRule(MAX_LENGTH.note) });

interface ReasonSheetProps {
  title: string;
  message: string;
  /** Common reasons, each one tap away. */
  suggestions: string[];
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: (reason: string) => void;
  onClose: () => void;
}

/** Asks for the reason of a void, rejection, cancellation or report. */
export function ReasonSheet({
  title,
  message,
  suggestions,
  confirmLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { reason: '' },
  });
  const reason = useWatch({ control, name: 'reason' });
  return (
    <Sheet title={title} hasUnsavedInput={reason !== '' && !suggestions.includes(reason)} onClose={onClose}>
      <Text color="secondary">{message}</Text>
      <ChipGroup
        wrap
        label={t('fields.commonReasons')}
        options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
        value={reason}
        onChange={(suggestion) => setValue('reason', suggestion, { shouldValidate: true })}
      />
      <FormTextField control={control} name="reason" label={t('fields.reason')} />
      <Button
        size="large"
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={handleSubmit((values) => onConfirm(values.reason))}
      />
    </Sheet>
  );
}
