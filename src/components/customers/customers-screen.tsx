import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconButtonProps } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/choice-sheets';
import { EmptyState, NoResults } from '@/components/ui/empty-state';
import { FloatingButton } from '@/components/ui/floating-button';
import { ContentColumn } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { SearchField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import type { PageCursor } from '@/db/paging';
import {
  CUSTOMER_FILTERS,
  CUSTOMER_SORTS,
  type CustomerQuery,
  type CustomerSort,
  listCustomerAccounts,
} from '@/db/repositories/customer-accounts';
import { useLocalPages } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { CustomerRow } from './customer-row';
import { OutstandingCard } from './outstanding-card';

function CustomerList({ onClear, ...customerQuery }: CustomerQuery & { onClear: () => void }): ReactNode {
  const { t } = useTranslation('customers');
  const { terms } = useShop();
  const { search, filter } = customerQuery;
  const query = useLocalPages(['customers', customerQuery], (context, cursor: PageCursor | null) =>
    listCustomerAccounts(context, customerQuery, cursor),
  );
  const isUnfiltered = search === '' && filter === 'all';
  const hasNoCustomers = isUnfiltered && !query.isPlaceholderData && query.data?.length === 0;
  // The total is hidden during a search, which leaves room for the results above the keyboard.
  const header = (
    <>
      {search === '' && !hasNoCustomers && <OutstandingCard />}
      <ChipGroup
        label={t('list.filter')}
        options={CUSTOMER_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
        value={filter}
        onChange={(value) => router.setParams({ filter: value })}
      />
    </>
  );
  const empty = isUnfiltered ? (
    <EmptyState icon="people" title={t('list.emptyTitle', terms)} message={t('list.emptyMessage')} />
  ) : (
    <NoResults onClear={onClear} />
  );
  return (
    <PagedList
      query={query}
      header={header}
      empty={empty}
      renderItem={(account) => (
        <CustomerRow account={account} onPress={() => router.push(`/customers/${account.id}`)} />
      )}
    />
  );
}

/** The filter is the route parameter `filter`, so that a dashboard widget can link to it. */
export function CustomersScreen(): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { terms, isOwner } = useShop();
  const parameters = useLocalSearchParams<{ filter?: string }>();
  const filter = CUSTOMER_FILTERS.find((name) => name === parameters.filter) ?? 'all';
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState<CustomerSort>('balance');
  const [isSortOpen, setIsSortOpen] = useState(false);

  function clearQuery(): void {
    setSearch('');
    router.setParams({ filter: 'all' });
  }

  const sortAction: IconButtonProps = {
    icon: 'swap-vertical',
    label: t('list.sort'),
    onPress: () => setIsSortOpen(true),
  };
  const remindersAction: IconButtonProps = {
    icon: 'notifications-outline',
    label: t('reminders.title'),
    onPress: () => router.push('/reminders'),
  };

  return (
    <Page
      title={t('common:tabs.customers', terms)}
      actions={isOwner ? [remindersAction, sortAction] : [sortAction]}
      isScrollable={false}
    >
      <ContentColumn style={styles.search}>
        <SearchField placeholder={t('search')} value={search} onChangeText={setSearch} />
      </ContentColumn>
      {/* The key returns the list to its top when the order changes or a search starts. */}
      <CustomerList
        key={`${sort}:${search === ''}`}
        search={search}
        filter={filter}
        sort={sort}
        onClear={clearQuery}
      />
      <FloatingButton
        icon="person-add"
        label={t('add', terms)}
        onPress={() => router.push('/customers/new')}
      />
      {isSortOpen && (
        <OptionSheet
          title={t('list.sort')}
          options={CUSTOMER_SORTS.map((value) => ({ value, label: t(`sorts.${value}`) }))}
          value={sort}
          onSelect={setSort}
          onClose={() => setIsSortOpen(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: SPACING.sm } });
