import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import type { LocalDate } from '@/domain/dates';
import { useTheme } from '@/hooks/use-theme';

import type { DatePickerProps } from '../services';

// The picker works in the device's time zone, so a date goes in and comes out as that zone's calendar date.
const toPickerDate = (date: LocalDate): Date => dayjs(date).toDate();
const fromPickerDate = (date: Date): LocalDate => dayjs(date).format('YYYY-MM-DD');

function getPickerBounds({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate === undefined ? undefined : toPickerDate(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : toPickerDate(maximumDate),
  };
}

/** Opens the system dialog once. The library's component would reset the selection on every render. */
function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerBounds(props),
      value: toPickerDate(props.value),
      onValueChange: (_, date) => props.onSelect(fromPickerDate(date)),
      onDismiss: props.onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState(() => toPickerDate(props.value));
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Column align="center">
        <DateTimePicker
          {...getPickerBounds(props)}
          display="inline"
          value={draft}
          accentColor={colors.accent}
          themeVariant={scheme}
          onValueChange={(_, date) => setDraft(date)}
        />
      </Column>
      <Button label={t('actions.done')} onPress={() => props.onSelect(fromPickerDate(draft))} />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
