import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoResults } from '@/components/ui/empty-state';
import { FloatingButton } from '@/components/ui/floating-button';
import { ContentColumn } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { SearchField } from '@/components/ui/text-field';
import { saveCatalogItem } from '@/db/repositories/catalog';
import type { CatalogItem } from '@/domain/records';
import { showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useShop } from '@/hooks/use-shop';

import { CatalogItemSheet } from './catalog-item-sheet';
import { CatalogRow } from './catalog-row';
import { useCatalog } from './use-catalog';

export function CatalogScreen(): ReactNode {
  const { t } = useTranslation('catalog');
  const { terms } = useShop();
  const [search, setSearch] = useState('');
  const [editor, setEditor] = useState<{ item: CatalogItem | null } | null>(null);
  const query = useCatalog(search);
  const isCatalogEmpty = useCatalog().data?.length === 0;
  const restoreItem = useLocalMutation(saveCatalogItem);
  const archiveItem = useLocalMutation(
    (context, item: CatalogItem) => saveCatalogItem(context, { ...item, archived: true }),
    ({ name }, item) => {
      setEditor(null);
      showToast(t('removed', { name }), { label: t('undo'), onPress: () => restoreItem(item) });
    },
  );
  const addAction = {
    icon: 'add',
    label: t('add', terms),
    onPress: () => setEditor({ item: null }),
  } as const;

  return (
    <Page title={t('title')} isScrollable={false}>
      {!isCatalogEmpty && (
        <ContentColumn>
          <SearchField placeholder={t('search')} value={search} onChangeText={setSearch} />
        </ContentColumn>
      )}
      <PagedList
        query={query}
        hasTiles={false}
        getGroup={(item) => ({ title: item.category ?? t('noCategory') })}
        renderItem={(item) => <CatalogRow item={item} onPress={() => setEditor({ item })} />}
        empty={
          isCatalogEmpty ? (
            <EmptyState
              icon="pricetags"
              title={t('empty.title')}
              message={t('empty.message')}
              action={addAction}
            />
          ) : (
            <NoResults onClear={() => setSearch('')} />
          )
        }
      />
      {!isCatalogEmpty && <FloatingButton {...addAction} />}
      {editor && (
        <CatalogItemSheet item={editor.item} onArchive={archiveItem} onClose={() => setEditor(null)} />
      )}
    </Page>
  );
}
