import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/components/transactions/entry-row';
import { Card, Section } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroup } from '@/components/ui/item-row';
import { QueryView } from '@/components/ui/query-view';
import { listTodayEntries } from '@/db/repositories/entries';
import { useLocalQuery } from '@/hooks/use-local-query';

const ENTRY_LIMIT = 6;

export function TodayEntries(): ReactNode {
  const { t } = useTranslation(['dashboard', 'common']);
  const query = useLocalQuery(['todayEntries'], (context) => listTodayEntries(context, ENTRY_LIMIT));
  return (
    <Section
      title={t('entries.title')}
      action={{ label: t('common:actions.seeAll'), onPress: () => router.push('/transactions') }}
    >
      <QueryView query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <Card isFlush>
              <EmptyState icon="sunny" title={t('entries.empty')} />
            </Card>
          ) : (
            <RowGroup>
              {entries.map((entry) => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
