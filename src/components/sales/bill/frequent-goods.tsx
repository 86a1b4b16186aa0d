import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import { listQuickItems } from '@/db/repositories/catalog';
import { addUnits, getItemLine } from '@/domain/sale-lines';
import { useLocalQuery } from '@/hooks/use-local-query';

import type { SaleFormProps } from '../use-sale-form';

const MAX_CHIP_COUNT = 6;

/** The most frequently sold goods that are not on the bill yet. */
export function FrequentGoods({ form: { draft, openSheet } }: SaleFormProps): ReactNode {
  const { data: items = [] } = useLocalQuery(['quickItems'], listQuickItems);
  const newLines = items.map((item) => getItemLine(draft.lines, item)).filter((line) => line.quantity === 0);
  return (
    <Row wrap style={styles.chips}>
      {newLines.slice(0, MAX_CHIP_COUNT).map((line) => (
        <Chip
          key={line.id}
          icon="add"
          label={line.name}
          onPress={() => openSheet({ name: 'line', line: addUnits(line, 1) })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: SPACING.sm } });
