import { randomUUID } from 'node:crypto';

import { QUANTITY_SCALE } from '@/domain/line-items';
import { EMPTY_SALE_DRAFT, type SaleDraft } from '@/domain/sale-draft';
import type { SaleLine } from '@/domain/sale-lines';

/** Builds a cash sale of a plain Nu 500, or of `lines` alone when they are given. */
export function buildSaleDraft(overrides: Partial<SaleDraft> = {}): SaleDraft {
  return {
    ...EMPTY_SALE_DRAFT,
    plainAmount: overrides.lines ? 0 : 500_00,
    category: 'Groceries',
    ...overrides,
  };
}

export function buildSaleLine(overrides: Partial<SaleLine> = {}): SaleLine {
  return {
    id: randomUUID(),
    name: 'Red rice',
    unit: 'kg',
    quantity: QUANTITY_SCALE,
    unitPrice: 90_00,
    category: null,
    ...overrides,
  };
}
