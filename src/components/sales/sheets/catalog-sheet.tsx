import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogRow } from '@/components/catalog/catalog-row';
import { useCatalog } from '@/components/catalog/use-catalog';
import { Icon } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { ContentColumn, Divider } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';
import { QUANTITY_SCALE } from '@/domain/line-items';
import { getItemLine, type SaleLine } from '@/domain/sale-lines';
import { useServices } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';

import type { SaleFormProps } from '../use-sale-form';

const MAX_ROW_COUNT = 40;

/** Holds `search` inside the sheet's portal, which would deliver it to the input one render late. */
function CatalogSearch({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation(['sales', 'catalog']);
  const { crypto } = useServices();
  const [search, setSearch] = useState('');
  const query = useCatalog(search);
  const name = search.trim();
  const hiddenCount = (query.data?.length ?? 0) - MAX_ROW_COUNT;

  function editLine(line: SaleLine): void {
    form.openSheet({ name: 'line', line: { ...line, quantity: line.quantity || QUANTITY_SCALE } });
  }

  return (
    <>
      <ContentColumn>
        <SearchField placeholder={t('catalog:search')} value={search} onChangeText={setSearch} />
      </ContentColumn>
      <ItemRow
        trailing={<Icon name="add-circle" size={28} color="accent" />}
        titleColor="accent"
        title={name === '' ? t('items.addCustom') : t('items.addNamed', { name })}
        caption={t('items.customHint')}
        onPress={() =>
          editLine({ id: crypto.createId(), name, quantity: 0, unit: null, unitPrice: 0, category: null })
        }
      />
      <QueryView query={query}>
        {(items) =>
          items.slice(0, MAX_ROW_COUNT).map((item) => (
            <Fragment key={item.id}>
              <Divider />
              <CatalogRow item={item} onPress={() => editLine(getItemLine(form.draft.lines, item))} />
            </Fragment>
          ))
        }
      </QueryView>
      {hiddenCount > 0 && (
        <Text variant="footnote" color="muted" align="center">
          {t('items.moreHint', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}

export function CatalogSheet({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation('sales');
  const { terms } = useShop();
  return (
    <Sheet title={t('items.add', terms)} onClose={form.closeSheet} isFlush isTall>
      <CatalogSearch form={form} />
    </Sheet>
  );
}
