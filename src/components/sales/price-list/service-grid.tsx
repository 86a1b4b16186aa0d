import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPrice } from '@/components/catalog/catalog-row';
import { useCatalog } from '@/components/catalog/use-catalog';
import { Button, IconButton } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { SPACING } from '@/constants/theme';
import { QUANTITY_SCALE } from '@/domain/line-items';
import { formatAmount } from '@/domain/money';
import type { CatalogItem } from '@/domain/records';
import { addUnits, getItemLine } from '@/domain/sale-lines';
import { useShop } from '@/hooks/use-shop';

import { ItemTile } from '../item-tile';
import type { SaleFormProps } from '../use-sale-form';

const MAX_TILE_COUNT = 39;

function ServiceTile({ form, item }: SaleFormProps & { item: CatalogItem }): ReactNode {
  const { t } = useTranslation('sales');
  const line = getItemLine(form.draft.lines, item);
  return (
    <View style={styles.cell}>
      <ItemTile
        name={item.name}
        priceText={formatPrice(line.unitPrice)}
        quantity={line.quantity}
        onPress={() => form.addItem(item)}
      />
      {line.quantity > 0 && (
        <View style={styles.decreaseButton}>
          <IconButton
            icon="remove-circle-outline"
            color="accent"
            label={t('items.decrease', { name: item.name })}
            onPress={() => form.setLine(addUnits(line, -1))}
          />
        </View>
      )}
    </View>
  );
}

function PlainAmountTile({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation('sales');
  const { plainAmount } = form.draft;
  return (
    <View style={styles.cell}>
      <ItemTile
        name={t('items.plainAmount')}
        priceText={plainAmount > 0 ? formatAmount(plainAmount) : t('items.plainAmountHint')}
        quantity={plainAmount > 0 ? QUANTITY_SCALE : 0}
        onPress={() => form.openSheet({ name: 'amount' })}
        isDashed
      />
    </View>
  );
}

export function ServiceGrid({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation('sales');
  const { isOwner, terms } = useShop();
  const query = useCatalog();
  const editAction = { label: t('items.editPriceList'), onPress: () => router.push('/catalog') };
  return (
    <Section title={t('items.title', terms)} action={isOwner ? editAction : undefined}>
      <QueryView query={query}>
        {(items) => (
          <>
            <Row align="stretch" wrap style={styles.grid}>
              <PlainAmountTile form={form} />
              {items.slice(0, MAX_TILE_COUNT).map((item) => (
                <ServiceTile key={item.id} form={form} item={item} />
              ))}
            </Row>
            {items.length === 0 && <Notice message={t('items.emptyPriceList')} />}
            {items.length > MAX_TILE_COUNT && (
              <Button
                variant="secondary"
                label={t('items.showAll', { count: items.length })}
                onPress={() => form.openSheet({ name: 'catalog' })}
              />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  cell: { width: '50%', padding: SPACING.xs },
  decreaseButton: { position: 'absolute', right: 2, bottom: 2 },
});
