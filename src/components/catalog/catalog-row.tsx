import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/components/ui/item-row';
import { Text } from '@/components/ui/text';
import { formatAmount } from '@/domain/money';
import type { CatalogItem } from '@/domain/records';
import { i18n } from '@/locales';

export function formatPrice(price: number): string {
  return price === 0 ? i18n.t('catalog:openPrice') : formatAmount(price);
}

export function CatalogRow({ item, onPress }: { item: CatalogItem; onPress: () => void }): ReactNode {
  const { t } = useTranslation('catalog');
  return (
    <ItemRow
      title={item.name}
      onPress={onPress}
      trailing={
        <>
          <Text variant="strong" color={item.price === 0 ? 'muted' : 'text'}>
            {formatPrice(item.price)}
          </Text>
          {item.unit !== null && (
            <Text variant="caption" color="muted">
              {t('perUnit', { unit: item.unit })}
            </Text>
          )}
        </>
      }
    />
  );
}
