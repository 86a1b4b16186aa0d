import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryChips } from '@/components/transactions/category-chips';
import { Keypad } from '@/components/ui/keypad';
import { KeypadDisplay } from '@/components/ui/keypad-display';
import { Column } from '@/components/ui/layout';
import { formatExpression, type KeypadKey } from '@/domain/keypad-expression';
import { formatAmountInput } from '@/domain/money';
import { computeSubtotal, computeTotal } from '@/domain/sale-draft';
import { useShop } from '@/hooks/use-shop';

import { PaymentControl } from '../payment-control';
import { SalePage } from '../sale-page';
import type { SaleForm, SaleFormProps } from '../use-sale-form';
import { QuickItems } from './quick-items';
import { SaleSummary } from './sale-summary';

/** Returns the whole calculation of the total: the items, the typed expression and the discount. */
function buildCalculation({ draft, expression }: SaleForm): string {
  const linesAmount = computeSubtotal(draft) - draft.plainAmount;
  const sum = [linesAmount > 0 && formatAmountInput(linesAmount), expression].filter(Boolean).join('+');
  return draft.discount > 0 ? `${sum} − ${formatAmountInput(draft.discount)}` : sum;
}

export function KeypadEntry({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation('sales');
  const { settings, terms } = useShop();
  const { draft, updateDraft } = form;
  const calculation = buildCalculation(form);

  function applyKeyPress(expression: string, key: KeypadKey): void {
    const lastLine = draft.lines.at(-1);
    // Without a number before it, "×" asks for the quantity of the last item.
    if (key === '×' && lastLine && !/[\d.×]$/.test(form.expression))
      form.openSheet({ name: 'line', line: lastLine });
    else updateDraft({ expression });
  }

  return (
    <SalePage
      form={form}
      action={{
        icon: 'person-add-outline',
        label: t('customer.choose', terms),
        onPress: () => form.openSheet({ name: 'customer' }),
      }}
      controls={<Keypad expression={form.expression} onChange={applyKeyPress} />}
    >
      <Column gap="xs" style={styles.content}>
        <KeypadDisplay
          amount={computeTotal(draft)}
          expression={calculation}
          hint={draft.discount > 0 ? formatExpression(calculation) : undefined}
          error={form.error}
        />
        <QuickItems form={form} />
        {draft.lines.length > 0 || draft.discount > 0 || draft.customerId !== null ? (
          <SaleSummary form={form} />
        ) : (
          <CategoryChips
            categories={settings.saleCategories}
            value={draft.category}
            onChange={(category) => updateDraft({ category })}
          />
        )}
        <PaymentControl form={form} />
      </Column>
    </SalePage>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
