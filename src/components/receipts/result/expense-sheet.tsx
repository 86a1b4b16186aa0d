import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '@/components/transactions/category-chips';
import { MethodControl } from '@/components/transactions/method-control';
import { AmountText } from '@/components/ui/amount-text';
import { Button } from '@/components/ui/button';
import { formatDayLabel } from '@/components/ui/date-labels';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { getDefaultCategory } from '@/db/repositories/categories';
import { type EntryFromReceipt, getEntryTime } from '@/db/repositories/receipt-entries';
import { toLocalDate } from '@/domain/dates';
import { MONEY_METHODS, type MoneyMethod, type Receipt } from '@/domain/records';
import { useReadContext } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

interface ExpenseSheetProps {
  receipt: Receipt;
  onSave: (fields: EntryFromReceipt) => void;
  onClose: () => void;
}

export function ExpenseSheet({ receipt, onSave, onClose }: ExpenseSheetProps): ReactNode {
  const { t } = useTranslation(['receipts', 'expenses']);
  const { settings, today } = useShop();
  const getContext = useReadContext();
  const [category, setCategory] = useState(() =>
    getDefaultCategory(getContext(), ['expense'], settings.expenseCategories),
  );
  const [method, setMethod] = useState<MoneyMethod>('cash');
  return (
    <Sheet title={t('actions.createExpense')} onClose={onClose}>
      <Column align="center">
        <AmountText variant="display" amount={receipt.extractedAmount ?? 0} />
        <Text color="secondary">
          {formatDayLabel(toLocalDate(getEntryTime(getContext(), receipt)), today)}
        </Text>
      </Column>
      <Column gap="xs">
        <CategoryChips categories={settings.expenseCategories} value={category} onChange={setCategory} />
        <MethodControl methods={MONEY_METHODS} value={method} onChange={setMethod} />
      </Column>
      <Button
        size="large"
        label={t('expenses:save')}
        onPress={() => onSave({ kind: 'expense', category, method })}
      />
    </Sheet>
  );
}
