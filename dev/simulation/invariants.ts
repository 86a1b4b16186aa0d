/** What must hold once every device has synced. */
import assert from 'node:assert/strict';

import { isEqual, keyBy, sumBy } from 'es-toolkit';

import type { Changes } from '@/api/generated';
import type { OutboxPayload } from '@/db/schema';
import { getBalanceEffect, getCashEffect } from '@/domain/effects';
import { WRITABLE_ENTITIES } from '@/domain/records';

import { type BalanceSheet, readBalanceSheet } from '../testing/balance-sheet';
import type { SyncingDevice } from '../testing/syncing-device';

function keyById(records: { id: string }[]): Record<string, { id: string }> {
  return keyBy(records, ({ id }) => id);
}

function sumAmounts(records: { amount: number; voided: boolean }[]): number {
  return sumBy(records, ({ amount, voided }) => (voided ? 0 : amount));
}

function computeBalanceSheet({
  business,
  customer,
  payable,
  transaction,
  cashMovement,
}: Changes): BalanceSheet {
  const balances = customer.map(({ id, openingBalance }) => {
    const entries = transaction.filter(({ customerId }) => customerId === id);
    return [id, openingBalance + sumBy(entries, getBalanceEffect)];
  });
  const remainders = payable.map(({ id, amount }) => [
    id,
    amount - sumAmounts(transaction.filter(({ payableId }) => payableId === id)),
  ]);
  return {
    cashOnHand:
      sumBy(business, ({ openingCash }) => openingCash) +
      sumBy(transaction, getCashEffect) +
      sumAmounts(cashMovement),
    balanceByCustomerId: Object.fromEntries(balances),
    remainderByPayableId: Object.fromEntries(remainders),
  };
}

export function assertSameBooks(device: SyncingDevice, serverRecords: Changes): void {
  assert.equal(device.getSnapshot().rejectedCount, 0, 'rejectedCount must be 0');
  for (const entity of WRITABLE_ENTITIES)
    assert.deepEqual(keyById(device.listRecords(entity)), keyById(serverRecords[entity]));
  assert.deepEqual(readBalanceSheet(device.runtime), computeBalanceSheet(serverRecords));
}

export function assertNothingLost(
  savedRecords: OutboxPayload[],
  serverRecords: Changes,
  imageIds: string[],
): void {
  for (const { entity, data } of savedRecords) {
    const stored = serverRecords[entity].find(({ id }) => id === data.id);
    assert.ok(stored, `the server lacks ${entity} ${data.id}`);
    if ('voided' in data && data.voided)
      assert.ok('voided' in stored && stored.voided, `${entity} ${data.id} lost its void`);
    if (entity === 'receipt')
      assert.ok(imageIds.includes(data.imageId), `the server lacks image ${data.imageId}`);
  }
}

export function assertConsistentBooks(
  savedRecords: OutboxPayload[],
  { transaction, payable, receipt }: Changes,
): void {
  for (const stored of transaction) {
    const wasSaved = savedRecords.some(({ data }) =>
      isEqual({ ...data, updatedAt: stored.updatedAt }, stored),
    );
    assert.ok(wasSaved, `no device saved this version of transaction ${stored.id}`);
    const proofs = receipt.filter(
      ({ status, matchedTransactionId }) => status === 'verified' && matchedTransactionId === stored.id,
    );
    assert.ok(
      proofs.length <= (stored.voided ? 0 : 1),
      `transaction ${stored.id} has ${proofs.length} verified receipts`,
    );
    const isOwed = payable.some(
      ({ expenseTransactionId, cancelled }) => expenseTransactionId === stored.id && !cancelled,
    );
    assert.ok(!(stored.voided && isOwed), `voided expense ${stored.id} still has a payable`);
  }
}
