export interface CreditLimitExcess {
  limit: number;
  balance: number;
  excessAmount: number;
}

/** Thrown by a write that needs an owner's approval; repeat the write with `limitApprovedBy`. */
export class CreditLimitError extends Error {
  constructor(
    readonly customerName: string,
    readonly excess: CreditLimitExcess,
  ) {
    super('limitApprovedBy is required, because the balance would exceed customer.creditLimit');
  }
}

/** Returns null when raising `balance` by `increase` stays within `limit`, or when there is no limit. */
export function findCreditLimitExcess(
  limit: number | null,
  balance: number,
  increase: number,
): CreditLimitExcess | null {
  if (limit === null || increase <= 0 || balance + increase <= limit) return null;
  return { limit, balance, excessAmount: balance + increase - limit };
}
