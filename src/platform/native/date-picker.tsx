import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { LocalDate } from '@/domain/dates';
import { useTheme } from '@/hooks/use-theme';

import type { DatePickerProps } from '../services';

// The picker works in the device's time zone, so a date goes in and comes out as that zone's calendar date.
const toPickerDate = (date: LocalDate): Date => dayjs(date).toDate();
const fromPickerDate = (date: Date): LocalDate => dayjs(date).format('YYYY-MM-DD');

/** Android shows its own dialog. iOS gets an inline calendar in a sheet. */
export function DatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState(() => toPickerDate(value));
  const bounds = {
    minimumDate: minimumDate === undefined ? undefined : toPickerDate(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : toPickerDate(maximumDate),
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={draft}
        {...bounds}
        onValueChange={(_, date) => onSelect(fromPickerDate(date))}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        display="inline"
        value={draft}
        {...bounds}
        accentColor={colors.accent}
        themeVariant={scheme}
        onValueChange={(_, date) => setDraft(date)}
      />
      <Button label={t('actions.done')} onPress={() => onSelect(fromPickerDate(draft))} />
    </Sheet>
  );
}
