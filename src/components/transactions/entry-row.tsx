import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { formatShortDate } from '@/components/ui/date-labels';
import { ItemRow } from '@/components/ui/item-row';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/db/repositories/entries';
import { formatTime, toLocalDate } from '@/domain/dates';
import { useShop } from '@/hooks/use-shop';
import { i18n } from '@/locales';

import { getStatusBadge, KIND_APPEARANCES } from './entry-appearance';

export function describeItems({ items }: Entry): string | undefined {
  const name = items[0]?.name;
  return items.length > 1 ? i18n.t('entry.moreItems', { name, count: items.length - 1 }) : name;
}

interface EntryRowProps {
  entry: Entry;
  /** Shows the date too, for a list that is not grouped by day. */
  showsDate?: boolean;
  /** Replaces opening the entry's details. */
  onPress?: () => void;
}

export function EntryRow({
  entry,
  showsDate,
  onPress = () => router.push(`/transactions/${entry.id}`),
}: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { terms, today } = useShop();
  const { icon, tone, sign } = KIND_APPEARANCES[entry.kind];
  const badge = getStatusBadge(entry);
  const kindLabel = t(`kinds.${entry.kind}`, terms);
  const title =
    [entry.customerName, describeItems(entry), entry.category, entry.note].find(Boolean) ?? kindLabel;
  const isKindImplied = entry.kind === 'sale' || entry.kind === 'credit_sale' || title === kindLabel;
  const captionParts = [
    !isKindImplied && kindLabel,
    entry.kind !== 'write_off' && t(`methods.${entry.method}`),
    showsDate && formatShortDate(toLocalDate(entry.occurredAt), today),
    formatTime(entry.occurredAt),
  ];

  return (
    <ItemRow
      icon={icon}
      tone={entry.voided ? 'neutral' : tone}
      title={title}
      caption={captionParts.filter(Boolean).join(' · ')}
      onPress={onPress}
      trailing={
        <>
          <AmountText
            amount={sign < 0 ? -entry.amount : entry.amount}
            color={entry.voided ? 'muted' : tone}
            isStruck={entry.voided}
          />
          {badge && <Badge {...badge} />}
          {!badge && entry.billNumber !== null && (
            <Text variant="caption" color="muted">
              {entry.billNumber}
            </Text>
          )}
        </>
      }
    />
  );
}
