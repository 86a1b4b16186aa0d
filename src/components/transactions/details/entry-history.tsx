import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { IconName, Tone } from '@/constants/theme';
import { findRecord } from '@/db/record-store';
import type { EntryDetails } from '@/db/repositories/entry-details';
import { formatDateTime } from '@/domain/dates';
import { useRuntime } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';

import { type HistoryEvent, listHistoryEvents } from './history-events';

const EVENT_TILES: Record<HistoryEvent['kind'], { name: IconName; tone: Tone }> = {
  added: { name: 'add', tone: 'neutral' },
  backdated: { name: 'time', tone: 'neutral' },
  edited: { name: 'pencil', tone: 'accent' },
  voided: { name: 'ban', tone: 'negative' },
  limitOverridden: { name: 'key', tone: 'warning' },
};

export function EntryHistory({ details }: { details: EntryDetails }): ReactNode {
  const { t } = useTranslation('transactions');
  const { database } = useRuntime();
  const { members } = useShop();
  const findName = (id: string): string | undefined =>
    (members.find((member) => member.id === id) ?? findRecord(database, 'customer', id))?.name;

  return (
    <Section title={t('history.title')}>
      <Card gap="lg">
        {listHistoryEvents(details.entry, details.auditTrail, findName).map(
          ({ id, kind, actorName, at, lines }) => (
            <Row key={id} gap="md" align="flex-start">
              <IconTile {...EVENT_TILES[kind]} size={32} />
              <Column grow>
                <Text variant="strong">{t(`history.events.${kind}`)}</Text>
                {lines.map((line) => (
                  <Text key={line} variant="footnote">
                    {line}
                  </Text>
                ))}
                <Text variant="footnote" color="muted">
                  {[actorName, formatDateTime(at)].filter(Boolean).join(' · ')}
                </Text>
              </Column>
            </Row>
          ),
        )}
      </Card>
    </Section>
  );
}
