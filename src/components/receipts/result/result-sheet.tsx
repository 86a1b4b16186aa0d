import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerPickerSheet } from '@/components/customers/customer-picker-sheet';
import { ReasonSheet } from '@/components/forms/reason-sheet';
import { ActionSheet, type SheetAction } from '@/components/ui/choice-sheets';
import type { FieldName } from '@/domain/receipts/fields';
import type { Receipt } from '@/domain/records';

import { ExpenseSheet } from './expense-sheet';
import { FieldSheet } from './field-sheet';
import { LinkSheet } from './link-sheet';
import type { ReceiptMutations } from './use-receipt-mutations';

export type OpenSheet =
  | { kind: 'menu' | 'link' | 'repayment' | 'expense' | 'reject' }
  | { kind: 'fields'; names: [FieldName, ...FieldName[]] };

interface ResultSheetProps {
  sheet: OpenSheet;
  receipt: Receipt;
  menuActions: SheetAction[];
  mutations: ReceiptMutations;
  onClose: () => void;
}

export function ResultSheet({
  sheet,
  receipt,
  menuActions,
  mutations,
  onClose,
}: ResultSheetProps): ReactNode {
  const { t } = useTranslation(['receipts', 'common']);
  switch (sheet.kind) {
    case 'menu':
      return <ActionSheet title={t('common:actions.more')} actions={menuActions} onClose={onClose} />;
    case 'fields':
      // An extraction that arrives while the sheet is open resets it, so that nobody overrides one unseen.
      return (
        <FieldSheet
          key={String(receipt.extraction === null)}
          receipt={receipt}
          names={sheet.names}
          onClose={onClose}
        />
      );
    case 'link':
      return <LinkSheet receipt={receipt} onSelect={mutations.linkEntry} onClose={onClose} />;
    case 'expense':
      return <ExpenseSheet receipt={receipt} onSave={mutations.createEntry} onClose={onClose} />;
    case 'repayment':
      return <CustomerPickerSheet onSelect={mutations.createRepayment} onClose={onClose} />;
    case 'reject':
      return (
        <ReasonSheet
          title={t('rejection.title')}
          message={t('rejection.message')}
          suggestions={t('rejection.suggestions', { returnObjects: true })}
          confirmLabel={t('rejection.confirm')}
          onConfirm={mutations.rejectReceipt}
          onClose={onClose}
        />
      );
  }
}
