import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/ui/amount-text';
import { Section } from '@/components/ui/card';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import type { EntryDetails } from '@/db/repositories/entry-details';
import { formatAmount } from '@/domain/money';

import { METHOD_ICONS } from '../entry-appearance';

export function SplitParts({ details: { entry, parts } }: { details: EntryDetails }): ReactNode {
  const { t } = useTranslation(['transactions', 'common']);
  return (
    <Section title={t('split.title', { total: formatAmount(sumBy(parts, (part) => part.amount)) })}>
      <RowGroup>
        {parts.map(({ id, method, amount, voided }) => {
          const isShown = id === entry.id;
          return (
            <ItemRow
              key={id}
              icon={METHOD_ICONS[method]}
              tone={isShown ? 'accent' : 'neutral'}
              title={t(`common:methods.${method}`)}
              caption={t(isShown ? 'split.shownPart' : 'split.otherPart')}
              trailing={<AmountText amount={amount} isStruck={voided} />}
              onPress={isShown ? undefined : () => router.replace(`/transactions/${id}`)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
