import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, type LocalDate } from '@/domain/dates';
import { useServices } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';

import type { FieldProps } from './field-frame';
import { PickerField } from './picker-field';

export interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  onClear?: () => void;
  placeholder?: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...field
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { today } = useShop();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: LocalDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        valueText={value && formatDate(value)}
        placeholder={field.placeholder ?? t('dates.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={field.label}
          value={value ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
