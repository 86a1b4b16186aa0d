/** The field primitives, bound to react-hook-form. */
import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, type DateFieldProps } from '@/components/ui/date-field';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

import { maskAmount, maskPhone } from './masks';

interface Binding<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

type FormTextFieldProps<Values extends FieldValues> = Binding<Values> &
  TextFieldProps & { applyMask?: (text: string) => string };

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  applyMask,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={(text) => field.onChange(applyMask ? applyMask(text) : text)}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormAmountField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      prefix={t('currency')}
      inputMode="decimal"
      placeholder="0.00"
      applyMask={maskAmount}
      {...props}
    />
  );
}

export function FormPhoneField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  return <FormTextField prefix="+975" inputMode="tel" applyMask={maskPhone} {...props} />;
}

export function FormEmailField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  return (
    <FormTextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & Omit<DateFieldProps, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const clearDate = props.isOptional ? () => field.onChange(null) : undefined;
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      onClear={clearDate}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
