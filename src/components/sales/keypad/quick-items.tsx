import { chunk } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { formatPrice } from '@/components/catalog/catalog-row';
import { Chip, ChipScroller } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { listQuickItems } from '@/db/repositories/catalog';
import type { CatalogItem } from '@/domain/records';
import { getItemLine, splitTrailingQuantity } from '@/domain/sale-lines';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';
import { createStyles } from '@/hooks/use-theme';

import { ItemTile } from '../item-tile';
import type { SaleFormProps } from '../use-sale-form';

/** The window height that the first, second and third row each need. */
const MIN_WINDOW_HEIGHTS = [0, 800, 900];
const VISIBLE_COLUMN_COUNT = 3;

export function QuickItems({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation('sales');
  const { isOwner, terms } = useShop();
  const styles = useStyles();
  const { data: items } = useLocalQuery(['quickItems'], listQuickItems);
  const { height } = useWindowDimensions();
  const maxRowCount = MIN_WINDOW_HEIGHTS.filter((minHeight) => height >= minHeight).length;

  function addItem(item: CatalogItem): void {
    const { expression, quantity } = splitTrailingQuantity(form.expression);
    form.updateDraft({ expression });
    form.addItem(item, quantity);
  }

  if (items === undefined) return null;
  if (items.length === 0) {
    return (
      isOwner && (
        <Column align="center">
          <Chip
            icon="flash-outline"
            label={t('items.setUpQuickItems')}
            onPress={() => router.push('/catalog')}
          />
        </Column>
      )
    );
  }
  const rowCount = Math.min(maxRowCount, Math.ceil(items.length / VISIBLE_COLUMN_COUNT));
  return (
    <ChipScroller>
      <Touchable
        aria-label={t('items.add', terms)}
        onPress={() => form.openSheet({ name: 'catalog' })}
        style={styles.searchTile}
      >
        <Icon name="search" color="accent" />
      </Touchable>
      {chunk(items, rowCount).map((columnItems, index) => (
        <Column key={index} gap="sm">
          {columnItems.map((item) => (
            <ItemTile
              key={item.id}
              isCompact
              name={item.name}
              priceText={formatPrice(item.price)}
              quantity={getItemLine(form.draft.lines, item).quantity}
              onPress={() => addItem(item)}
            />
          ))}
        </Column>
      ))}
    </ChipScroller>
  );
}

const useStyles = createStyles(({ colors }) => ({
  searchTile: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
