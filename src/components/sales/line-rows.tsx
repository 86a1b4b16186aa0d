import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/ui/amount-text';
import { Icon } from '@/components/ui/icon';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { formatLineCalculation } from '@/domain/line-items';
import { toLineItem } from '@/domain/sale-lines';

import type { SaleFormProps } from './use-sale-form';

/** What the total consists of. Each row opens its own editor. */
export function LineRows({ form: { draft, openSheet } }: SaleFormProps): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  return (
    <RowGroup hasTiles={false}>
      {draft.lines.map((line) => (
        <ItemRow
          key={line.id}
          title={line.name}
          caption={formatLineCalculation(line)}
          trailing={<AmountText amount={toLineItem(line).amount} />}
          onPress={() => openSheet({ name: 'line', line })}
        />
      ))}
      {draft.plainAmount > 0 && (
        <ItemRow
          title={t(draft.lines.length > 0 ? 'items.plainAmount' : 'common:fields.amount')}
          trailing={<AmountText amount={draft.plainAmount} />}
          onPress={() => openSheet({ name: 'amount' })}
        />
      )}
      <ItemRow
        title={t('discount')}
        titleColor={draft.discount > 0 ? 'text' : 'accent'}
        trailing={
          draft.discount > 0 ? (
            <AmountText amount={-draft.discount} />
          ) : (
            <Icon name="pricetag-outline" color="accent" />
          )
        }
        onPress={() => openSheet({ name: 'discount' })}
      />
    </RowGroup>
  );
}
