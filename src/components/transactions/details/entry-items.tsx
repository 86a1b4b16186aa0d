import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/ui/amount-text';
import { Card, Section } from '@/components/ui/card';
import { AmountLine } from '@/components/ui/detail-line';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { EntryDetails } from '@/db/repositories/entry-details';
import { computeUnitemizedAmount } from '@/domain/entry-correction';
import { formatLineCalculation } from '@/domain/line-items';
import type { LineItem } from '@/domain/records';

export function ItemLine({ amount, ...item }: LineItem): ReactNode {
  return (
    <Column>
      <Row gap="lg" align="flex-start">
        <Text grow>{item.name}</Text>
        <AmountText amount={amount} />
      </Row>
      <Text variant="footnote" color="muted">
        {formatLineCalculation(item)}
      </Text>
    </Column>
  );
}

export function EntryItems({ details: { firstPart, parts } }: { details: EntryDetails }): ReactNode {
  const { t } = useTranslation('transactions');
  const unitemizedAmount = computeUnitemizedAmount(parts);
  return (
    <Section title={t('items.title')}>
      <Card>
        {firstPart.items.map((item, index) => (
          <ItemLine key={index} {...item} />
        ))}
        {unitemizedAmount !== 0 && <AmountLine label={t('items.unitemized')} amount={unitemizedAmount} />}
        <Divider />
        {firstPart.discount > 0 && <AmountLine label={t('fields.discount')} amount={-firstPart.discount} />}
        <AmountLine isTotal label={t('items.total')} amount={sumBy(parts, (part) => part.amount)} />
      </Card>
    </Section>
  );
}
