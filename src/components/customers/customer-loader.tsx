import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/query-view';
import type { CustomerAccount } from '@/db/repositories/customer-accounts';
import { useShop } from '@/hooks/use-shop';

import { useCustomerAccount } from './use-customer-account';

/** Loads the customer of the route parameter `id`, and shows the loading, error and not-found states. */
export function CustomerLoader({
  children,
}: {
  children: (account: CustomerAccount) => ReactNode;
}): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { terms } = useShop();
  const query = useCustomerAccount(useLocalSearchParams<{ id: string }>().id);
  if (query.data && !query.isError) return children(query.data);

  const action = { label: t('common:actions.seeAll'), onPress: () => router.dismissTo('/customers') };
  return (
    <Page title={t('common:terms.customer', terms)}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="person"
            tone="neutral"
            title={t('missing.title')}
            message={t('missing.message')}
            action={action}
          />
        )}
      </QueryView>
    </Page>
  );
}
