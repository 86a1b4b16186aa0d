import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { getOverdueAmount } from '@/db/repositories/receivables';
import { findNextReminder, listReminders, type Reminder } from '@/db/repositories/reminders';
import { formatAmount } from '@/domain/money';
import { showToast } from '@/feedback/toast';
import { useLocalPages, useLocalQuery, useReadContext } from '@/hooks/use-local-query';

import { ReminderRow } from './reminder-row';
import { ReminderSheet } from './reminder-sheet';

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation('customers');
  const getContext = useReadContext();
  const query = useLocalPages(['reminders'], listReminders);
  const { data: overdueAmount = 0 } = useLocalQuery(['overdueAmount'], getOverdueAmount);
  const [openReminder, setOpenReminder] = useState<Reminder | null>(null);

  function openNextReminder(): void {
    const nextReminder = findNextReminder(getContext(), openReminder);
    setOpenReminder(nextReminder);
    if (nextReminder === null) showToast(t('reminders.finished'));
  }

  return (
    <Page
      title={t('reminders.title')}
      caption={overdueAmount > 0 ? t('overdueAmount', { amount: formatAmount(overdueAmount) }) : null}
      footer={
        overdueAmount > 0 && (
          <Button size="large" icon="paper-plane" label={t('reminders.start')} onPress={openNextReminder} />
        )
      }
      isScrollable={false}
    >
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="positive"
            title={t('reminders.emptyTitle')}
            message={t('reminders.emptyMessage')}
          />
        }
        renderItem={(reminder) => (
          <ReminderRow reminder={reminder} onPress={() => setOpenReminder(reminder)} />
        )}
      />
      {openReminder && (
        <ReminderSheet
          reminder={query.data?.find(({ id }) => id === openReminder.id) ?? openReminder}
          onNext={openNextReminder}
          onClose={() => setOpenReminder(null)}
        />
      )}
    </Page>
  );
}
