import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/query-view';
import { type EntryDetails, findEntryDetails } from '@/db/repositories/entry-details';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

/** Renders `children` with the entry of the route's `id`, or a page that says why there is none. */
export function EntryLoader({ children }: { children: (details: EntryDetails) => ReactNode }): ReactNode {
  const { t } = useTranslation(['transactions', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isOwner } = useShop();
  const query = useLocalQuery(['entryDetails', id], (context) => findEntryDetails(context, id));
  if (query.data) return children(query.data);

  const cause = isOwner ? 'unknown' : 'hidden';
  return (
    <Page title={t('details.title')}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={isOwner ? 'compass' : 'lock-closed'}
            title={t(`details.${cause}.title`)}
            message={t(`details.${cause}.message`)}
            action={{ label: t('common:actions.goHome'), onPress: () => router.dismissTo('/') }}
          />
        )}
      </QueryView>
    </Page>
  );
}
