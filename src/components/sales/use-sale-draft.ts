import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getDefaultCategory } from '@/db/repositories/categories';
import { findCustomerAccount } from '@/db/repositories/customer-accounts';
import { evaluateExpression } from '@/domain/keypad-expression';
import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/records';
import { EMPTY_SALE_DRAFT, type SaleDraft } from '@/domain/sale-draft';
import { findMainCategory } from '@/domain/sale-lines';
import { useReadContext } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

/** What the user has set. `expression` is the plain amount as typed on the keypad. */
export type SaleInput = Partial<Omit<SaleDraft, 'plainAmount'> & { expression: string }>;

export interface SaleDraftState {
  draft: SaleDraft;
  expression: string;
  updateDraft(changes: SaleInput): void;
}

/** Until the user sets them, the category follows the lines and the method follows the buyer's terms. */
export function useSaleDraft(): SaleDraftState {
  const { settings, profile, member } = useShop();
  const parameters = useLocalSearchParams<{ customerId?: string; method?: string }>();
  const getContext = useReadContext();
  const [lastCategory] = useState(() =>
    getDefaultCategory(getContext(), ['sale', 'credit_sale'], settings.saleCategories),
  );
  const [{ expression = '', ...input }, setInput] = useState<SaleInput>(() => ({
    customerId: findCustomerAccount(getContext(), parameters.customerId ?? '')?.id ?? null,
    method: PAYMENT_METHODS.find((method) => method === parameters.method),
    servedBy: profile.features.saleEntry === 'priceList' ? member.id : null,
  }));
  const defaultMethod: PaymentMethod =
    profile.features.hasPaymentTerms && input.customerId ? 'credit' : 'cash';

  return {
    draft: {
      ...EMPTY_SALE_DRAFT,
      ...input,
      plainAmount: evaluateExpression(expression),
      method: input.method ?? defaultMethod,
      category:
        input.category ?? findMainCategory(input.lines ?? [], settings.saleCategories) ?? lastCategory,
    },
    expression,
    updateDraft: (changes) => setInput((previous) => ({ ...previous, ...changes })),
  };
}
