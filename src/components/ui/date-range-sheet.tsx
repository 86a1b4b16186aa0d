import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { type DateRange, getPeriodRange } from '@/domain/dates';
import { useShop } from '@/hooks/use-shop';

import { Button } from './button';
import { Chip } from './chip';
import { DateField } from './date-field';
import { listRangePresets } from './date-labels';
import { Column, Row } from './layout';
import { Sheet } from './sheet';

interface DateRangeSheetProps {
  /** Null stands for all dates. */
  value: DateRange | null;
  onSelect: (range: DateRange) => void;
  /** Adds the choice "All dates". */
  onSelectAll?: () => void;
  onClose: () => void;
}

export function DateRangeSheet({ value, onSelect, onSelectAll, onClose }: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useShop();
  const [draft, setDraft] = useState(value ?? { ...getPeriodRange(today, 'month'), endDate: today });
  const presets = [
    ...(onSelectAll ? [{ label: t('ranges.all'), value: null }] : []),
    ...listRangePresets(today),
  ];

  function selectRange(range: DateRange | null): void {
    onClose();
    if (range === null) onSelectAll?.();
    else onSelect(range);
  }

  return (
    <Sheet title={t('ranges.title')} onClose={onClose}>
      <Row wrap style={styles.presets}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={isEqual(preset.value, value)}
            onPress={() => selectRange(preset.value)}
          />
        ))}
      </Row>
      <Row gap="md">
        <Column grow>
          <DateField
            label={t('ranges.from')}
            value={draft.startDate}
            maximumDate={draft.endDate}
            onChange={(startDate) => setDraft({ ...draft, startDate })}
          />
        </Column>
        <Column grow>
          <DateField
            label={t('ranges.to')}
            value={draft.endDate}
            minimumDate={draft.startDate}
            onChange={(endDate) => setDraft({ ...draft, endDate })}
          />
        </Column>
      </Row>
      <Button label={t('ranges.apply')} onPress={() => selectRange(draft)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ presets: { columnGap: SPACING.sm } });
