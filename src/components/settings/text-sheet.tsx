import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, type StringSchema } from 'yup';

import { FormTextField } from '@/components/forms/form-fields';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import type { TextFieldProps } from '@/components/ui/text-field';

interface TextSheetProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'inputMode' | 'multiline' | 'autoCapitalize'
> {
  title: string;
  initialText: string;
  rule: StringSchema<string>;
  isBusy?: boolean;
  /** Called only when the text has changed. */
  onSave: (text: string) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** Edits one text value. */
export function TextSheet({
  title,
  initialText,
  rule,
  isBusy,
  onSave,
  onRemove,
  onClose,
  ...fieldProps
}: TextSheetProps): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(object({ text: rule })),
    defaultValues: { text: initialText },
  });
  const submitForm = handleSubmit(({ text }) => (text === initialText ? onClose() : onSave(text)));
  return (
    <Sheet title={title} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <FormTextField control={control} name="text" onSubmitEditing={() => submitForm()} {...fieldProps} />
      <Row gap="sm">
        {onRemove && (
          <Button size="large" variant="danger" icon="trash-outline" label={t('remove')} onPress={onRemove} />
        )}
        <Button size="large" grow label={t('common:actions.save')} isBusy={isBusy} onPress={submitForm} />
      </Row>
    </Sheet>
  );
}
