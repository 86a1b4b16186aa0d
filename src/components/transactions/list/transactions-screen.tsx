import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayLabel } from '@/components/ui/date-labels';
import { EmptyState, NoResults } from '@/components/ui/empty-state';
import { ContentColumn } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { LoadingRows } from '@/components/ui/query-view';
import { SearchField } from '@/components/ui/text-field';
import { PAGE_SIZE } from '@/db/paging';
import { type ListedEntry, searchEntries } from '@/db/repositories/entry-search';
import { type LocalDate, toLocalDate } from '@/domain/dates';
import { type EntryFilter, type EntryFilterParameters, parseEntryFilter } from '@/domain/entry-filter';
import type { KindTotals } from '@/domain/kind-totals';
import { formatAmount } from '@/domain/money';
import { useLocalPages } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';
import { i18n } from '@/locales';

import { EntryRow } from '../entry-row';
import { FilterChips } from './filter-chips';

/** Names sales and expenses, or on a day with neither, the money that settled earlier entries. */
function formatDayTotals(totals: KindTotals): string {
  const names: (keyof KindTotals)[] =
    totals.revenue + totals.expenses > 0 ? ['revenue', 'expenses'] : ['repayments', 'supplierPayments'];
  return names
    .filter((name) => totals[name] > 0)
    .map((name) => i18n.t(`transactions:list.totals.${name}`, { amount: formatAmount(totals[name]) }))
    .join(' · ');
}

function NoEntries(): ReactNode {
  const { t } = useTranslation(['transactions', 'common']);
  const { terms } = useShop();
  return (
    <EmptyState
      icon="list"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{
        label: t('common:terms.addSale', terms),
        icon: 'add',
        onPress: () => router.push('/sales/new'),
      }}
    />
  );
}

export function TransactionsScreen(): ReactNode {
  const { t } = useTranslation('transactions');
  const { isOwner, today } = useShop();
  const parameters = useLocalSearchParams<EntryFilterParameters>();
  const [filter, setFilter] = useState(() => parseEntryFilter(parameters));
  const appliedFilter = useDeferredValue(filter);
  const query = useLocalPages<ListedEntry, LocalDate>(['entrySearch', appliedFilter], (context, cursor) =>
    searchEntries(context, appliedFilter, cursor),
  );
  const changeFilter = (changes: EntryFilter): void => setFilter((current) => ({ ...current, ...changes }));
  const isFiltered = Object.values(appliedFilter).some(Boolean);
  const emptyState = isFiltered ? <NoResults onClear={() => setFilter({})} /> : <NoEntries />;

  // A page can be short or empty and still have a successor, which no scrolling would request.
  const needsNextPage =
    query.isSuccess && query.hasNextPage && !query.isFetching && query.data.length < PAGE_SIZE;
  useEffect(() => {
    if (needsNextPage) void query.fetchNextPage();
  }, [needsNextPage, query]);

  return (
    <Page title={t('list.title')} caption={isOwner ? null : t('list.staffCaption')} isScrollable={false}>
      <ContentColumn gap="xs">
        <SearchField
          placeholder={t('list.search')}
          value={filter.search ?? ''}
          onChangeText={(search) => changeFilter({ search })}
        />
        <FilterChips filter={filter} onChange={changeFilter} />
      </ContentColumn>
      <PagedList
        query={query}
        renderItem={(entry) => <EntryRow entry={entry} />}
        getGroup={({ occurredAt, dayTotals }) => ({
          title: formatDayLabel(toLocalDate(occurredAt), today),
          summary: formatDayTotals(dayTotals),
        })}
        empty={query.hasNextPage || query.isPlaceholderData ? <LoadingRows /> : emptyState}
      />
    </Page>
  );
}
