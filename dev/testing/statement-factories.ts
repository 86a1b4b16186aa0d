import type { StatementCredit } from '@/api/generated';
import { identifyCredits } from '@/domain/reconciliation/credits';
import type { BankPayment, Statement } from '@/domain/reconciliation/pairs';

/** Builds a statement for December 2026. A credit is by default Nu 750 on the 10th. */
export function buildStatement(credits: Partial<StatementCredit>[]): Statement {
  const defaults = { date: '2026-12-10', amount: 750_00, description: 'Transfer', reference: '' };
  return {
    period: { startDate: '2026-12-01', endDate: '2026-12-31' },
    credits: identifyCredits(credits.map((overrides) => ({ ...defaults, ...overrides }))),
  };
}

/** Builds the payment that the default credit of `buildStatement` fits. */
export function buildBankPayment(overrides: Partial<BankPayment> = {}): BankPayment {
  return { id: 'sale', amount: 750_00, date: '2026-12-10', references: [], confirmation: null, ...overrides };
}
