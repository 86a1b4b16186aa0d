import { base, Faker } from '@faker-js/faker';
import { clamp, sumBy } from 'es-toolkit';
import { v5 as uuidV5 } from 'uuid';

import type { Changes } from '@/api/generated';
import { addToDate, HOUR_MS, type LocalDate, toTimestamp } from '@/domain/dates';
import { getBalanceEffect } from '@/domain/effects';
import type { Customer, Payable, Transaction } from '@/domain/records';

import { buildPayable, buildTransaction } from '../factories';
import type { ShopDefinition } from './shop-definition';

const OPENING_TIME = '08:30';
const CLOSING_TIME = '20:00';
const MIN_TRADING_DURATION_MS = 3 * HOUR_MS;
const RANDOM_SEED = 1;

export type History = Pick<Changes, 'catalogItem' | 'customer' | 'transaction' | 'payable' | 'cashMovement'>;

export interface HistoryOptions {
  businessId: string;
  deviceId: string;
  ownerId: string;
  memberIds: string[];
  /** The date on which the shop was first seeded. Every `dayOffset` counts from it. */
  setupDate: LocalDate;
  now: number;
}

export function roundDown(amount: number, unit: number): number {
  return Math.floor(amount / unit) * unit;
}

/** Collects a shop's records. Ids and random values depend only on the order of calls, never on `now`. */
export class HistoryBuilder {
  readonly history: History = {
    catalogItem: [],
    customer: [],
    transaction: [],
    payable: [],
    cashMovement: [],
  };
  readonly random = new Faker({ locale: base, seed: RANDOM_SEED });

  constructor(
    readonly definition: ShopDefinition,
    readonly options: HistoryOptions,
  ) {}

  getNextId(entity: keyof History): string {
    return uuidV5(`${entity}-${this.history[entity].length}`, this.options.businessId);
  }

  getDate(dayOffset: number): LocalDate {
    return addToDate(this.options.setupDate, dayOffset);
  }

  /** Maps `dayFraction` (0 to 1) to the trading hours, which end at `now` at the latest. */
  getTimestamp(dayOffset: number, dayFraction = this.random.number.float()): number {
    const date = this.getDate(dayOffset);
    const end = Math.min(toTimestamp(date, CLOSING_TIME), this.options.now);
    const start = clamp(end - MIN_TRADING_DURATION_MS, toTimestamp(date), toTimestamp(date, OPENING_TIME));
    return Math.floor(start + (end - start) * dayFraction);
  }

  getBalance(customer: Customer): number {
    const entries = this.history.transaction.filter(({ customerId }) => customerId === customer.id);
    return customer.openingBalance + sumBy(entries, getBalanceEffect);
  }

  addTransaction(occurredAt: number, fields: Partial<Transaction>): Transaction {
    const transaction = buildTransaction({
      id: this.getNextId('transaction'),
      category: '',
      createdBy: this.options.ownerId,
      deviceId: this.options.deviceId,
      occurredAt,
      updatedAt: occurredAt,
      ...fields,
    });
    this.history.transaction.push(transaction);
    return transaction;
  }

  addPayable(createdAt: number, fields: Partial<Payable>): Payable {
    const payable = buildPayable({
      id: this.getNextId('payable'),
      createdAt,
      updatedAt: createdAt,
      ...fields,
    });
    this.history.payable.push(payable);
    return payable;
  }
}
