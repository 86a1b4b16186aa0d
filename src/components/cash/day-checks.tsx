import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/components/transactions/entry-row';
import { Section } from '@/components/ui/card';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Notice } from '@/components/ui/notice';
import type { Entry } from '@/db/repositories/entries';
import { formatDateTime } from '@/domain/dates';
import type { Device } from '@/domain/records';
import { useDeviceState, useIsOnline } from '@/hooks/use-runtime';

const COLLAPSED_ENTRY_COUNT = 3;

export function UnverifiedBankEntries({ entries }: { entries: Entry[] }): ReactNode {
  const { t } = useTranslation(['cash', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const expandAction = { label: t('common:actions.seeAll'), onPress: () => setIsExpanded(true) };
  return (
    <Section
      title={t('close.bank.title')}
      action={shownEntries.length < entries.length ? expandAction : undefined}
    >
      <Notice
        tone={entries.length > 0 ? 'warning' : 'positive'}
        message={t('close.bank.unverified', { count: entries.length })}
      />
      {entries.length > 0 && (
        <RowGroup>
          {shownEntries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function UnsyncedDevices({ devices }: { devices: Device[] }): ReactNode {
  const { t } = useTranslation('cash');
  const lastSyncAt = useDeviceState((state) => state.lastSyncAt);
  const ownDevice = { id: 'own', label: t('close.devices.own'), lastSeenAt: lastSyncAt };
  const rows = useIsOnline() ? devices : [ownDevice, ...devices];
  return (
    <Section title={t('close.devices.title')}>
      <Notice
        tone={rows.length > 0 ? 'warning' : 'positive'}
        message={t('close.devices.unsynced', { count: rows.length })}
      />
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(({ id, label, lastSeenAt }) => (
            <ItemRow
              key={id}
              icon="cloud-offline"
              tone="warning"
              title={label}
              caption={
                lastSeenAt === null ? null : t('close.devices.lastSync', { time: formatDateTime(lastSeenAt) })
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
