import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCustomerAccount } from '@/components/customers/use-customer-account';
import { goBack } from '@/components/navigation/go-back';
import type { CustomerAccount } from '@/db/repositories/customer-accounts';
import { createSale } from '@/db/repositories/sales';
import { MAX_LINE_ITEM_COUNT, QUANTITY_SCALE } from '@/domain/line-items';
import { formatAmount, MAX_AMOUNT } from '@/domain/money';
import type { CatalogItem } from '@/domain/records';
import { allocatePayments, findSaleError, type Payment, type SaleDraft } from '@/domain/sale-draft';
import { getItemLine, type SaleLine, upsertLine } from '@/domain/sale-lines';
import { playHaptic } from '@/feedback/haptics';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useShop } from '@/hooks/use-shop';

import { showSavedSale } from './show-saved-sale';
import { type SaleDraftState, type SaleInput, useSaleDraft } from './use-sale-draft';

export type SaleSheet =
  | {
      name:
        | 'account'
        | 'amount'
        | 'catalog'
        | 'change'
        | 'customer'
        | 'details'
        | 'discount'
        | 'lines'
        | 'payment';
    }
  | { name: 'line'; line: SaleLine };

type PaymentChoice = Pick<SaleDraft, 'method' | 'partPayments'>;

/** The state that the three entry screens and their sheets share. */
export interface SaleForm extends SaleDraftState {
  customer: CustomerAccount | null;
  payments: Payment[];
  /** Why the last attempt to save failed, until the next change. */
  error: string | undefined;
  sheet: SaleSheet | null;
  openSheet(sheet: SaleSheet): void;
  closeSheet(): void;
  /** Closes the open sheet, and asks for the customer of a credit sale that has none. */
  setPayment(payment: PaymentChoice): void;
  setLine(line: SaleLine): void;
  /** Adds `quantity` (one unit by default), and first asks for the price of an item that has none. */
  addItem(item: CatalogItem, quantity?: number): void;
  /** `changeDue` is only shown; the cash tendered is never part of the draft. */
  submitSale(changeDue?: number): void;
}

export interface SaleFormProps {
  form: SaleForm;
}

interface SaleSubmission {
  draft: SaleDraft;
  changeDue: number;
}

function useSaveSale({ lines, plainAmount, note, reference }: SaleDraft): (input: SaleSubmission) => void {
  const { terms } = useShop();
  const markSaved = useDiscardGuard(lines.length > 0 || plainAmount > 0 || note !== '' || reference !== '');
  return useLocalMutation(
    (context, input: SaleSubmission) => createSale(context, input.draft),
    (parts, { changeDue }) => {
      markSaved();
      goBack();
      showSavedSale(parts, changeDue, terms);
    },
  );
}

export function useSaleForm(): SaleForm {
  const { t } = useTranslation('sales');
  const { terms } = useShop();
  const { draft, expression, updateDraft: applyChanges } = useSaleDraft();
  const customer = useCustomerAccount(draft.customerId).data ?? null;
  const [sheet, setSheet] = useState<SaleSheet | null>(null);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const saveSale = useSaveSale(draft);
  const errorCode = findSaleError(draft);
  const errorValues = { ...terms, maxAmount: formatAmount(MAX_AMOUNT), maxLineCount: MAX_LINE_ITEM_COUNT };

  function updateDraft(changes: SaleInput): void {
    setIsErrorShown(false);
    applyChanges(changes);
  }

  function setPayment(payment: PaymentChoice): void {
    updateDraft(payment);
    setSheet(payment.method === 'credit' && draft.customerId === null ? { name: 'customer' } : null);
  }

  function setLine(line: SaleLine): void {
    updateDraft({ lines: upsertLine(draft.lines, line) });
  }

  function addItem(item: CatalogItem, quantity = QUANTITY_SCALE): void {
    const currentLine = getItemLine(draft.lines, item);
    const line = { ...currentLine, quantity: currentLine.quantity + quantity };
    playHaptic('key');
    if (line.unitPrice === 0) setSheet({ name: 'line', line });
    else setLine(line);
  }

  function submitSale(changeDue = 0): void {
    setSheet(errorCode === 'customerRequired' ? { name: 'customer' } : null);
    setIsErrorShown(true);
    if (errorCode === null) saveSale({ draft, changeDue });
    else playHaptic('error');
  }

  return {
    draft,
    expression,
    customer,
    payments: allocatePayments(draft, customer?.balance ?? 0),
    error: isErrorShown && errorCode !== null ? t(`errors.${errorCode}`, errorValues) : undefined,
    sheet,
    openSheet: setSheet,
    closeSheet: () => setSheet(null),
    updateDraft,
    setPayment,
    setLine,
    addItem,
    submitSale,
  };
}
