import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup, ChipScroller } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useShop } from '@/hooks/use-shop';

import type { SaleFormProps } from '../use-sale-form';

/** The member at the counter comes first. A shop with one member has no choice to make. */
export function WorkerChips({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation('sales');
  const { members, member } = useShop();
  const workers = sortBy(
    members.filter(({ active }) => active),
    [({ id }) => id !== member.id],
  );
  if (workers.length < 2) return null;
  return (
    <Column style={styles.container}>
      <ChipScroller>
        <Row gap="md" style={styles.row}>
          <Text variant="overline" color="muted">
            {t('servedBy')}
          </Text>
          <ChipGroup
            wrap
            label={t('servedBy')}
            options={workers.map(({ id, name }) => ({ value: id, label: name }))}
            value={form.draft.servedBy}
            onChange={(servedBy) => form.updateDraft({ servedBy })}
          />
        </Row>
      </ChipScroller>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets already extend beyond their outlines.
  container: { marginVertical: -SPACING.sm },
  row: { paddingLeft: SPACING.xs },
});
