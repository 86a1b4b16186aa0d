/** Random user actions, each through the repository function that its screen calls. */
import type { Faker } from '@faker-js/faker';

import type { WriteContext } from '@/db/context';
import { listRecords } from '@/db/record-store';
import { createCashTransfer, TRANSFER_KINDS } from '@/db/repositories/cash';
import { createCustomer, editCustomer } from '@/db/repositories/customers';
import { voidEntry } from '@/db/repositories/entry-corrections';
import { createExpense } from '@/db/repositories/expenses';
import { listOpenPayables } from '@/db/repositories/payable-lists';
import { cancelPayable, payPayable } from '@/db/repositories/payables';
import { correctReceiptFields, createReceipt, type StoredImage } from '@/db/repositories/receipts';
import { createSale } from '@/db/repositories/sales';
import { createTransaction, editTransaction } from '@/db/repositories/transactions';
import { toLocalDate } from '@/domain/dates';
import type { Role, Transaction } from '@/domain/records';

import { buildSaleDraft } from '../testing/sale-factories';

/** Few, so that receipts find sales to match and compete for. */
export const AMOUNTS = [250_00, 500_00, 750_00];

interface ActionInput {
  faker: Faker;
  amount: number;
  customerId: string;
  image: StoredImage;
}

interface UserAction {
  role: Role;
  weight: number;
  perform(context: WriteContext, input: ActionInput): unknown;
}

/** Returns one of `items`, or none if there is none. */
function sampleOne<Item>(faker: Faker, items: Item[]): Item[] {
  return faker.helpers.arrayElements(items, 1);
}

/** Favours the oldest entries, which every device has, so that their edits conflict. */
function sampleEntry({ database }: WriteContext, faker: Faker): Transaction[] {
  const entries = listRecords(database, 'transaction').filter(({ voided }) => !voided);
  return sampleOne(faker, entries.sort((first, second) => first.occurredAt - second.occurredAt).slice(0, 3));
}

export const USER_ACTIONS: UserAction[] = [
  {
    role: 'staff',
    weight: 4,
    perform: (context, { faker, amount }) =>
      createSale(
        context,
        buildSaleDraft({ plainAmount: amount, method: faker.helpers.arrayElement(['cash', 'bank']) }),
      ),
  },
  {
    role: 'staff',
    weight: 3,
    perform: (context, { faker, amount, customerId }) => {
      const partPayments = faker.datatype.boolean() ? { cash: 100_00 } : {};
      createSale(
        context,
        buildSaleDraft({ plainAmount: amount, method: 'credit', customerId, partPayments }),
      );
    },
  },
  {
    role: 'staff',
    weight: 2,
    perform: (context, { amount, customerId }) =>
      createTransaction(context, { kind: 'repayment', method: 'cash', amount, customerId }),
  },
  {
    role: 'staff',
    weight: 1,
    perform: (context, { faker }) => createCustomer(context, { name: faker.person.firstName() }),
  },
  {
    role: 'staff',
    weight: 1,
    perform: (context, { faker, customerId }) =>
      editCustomer(context, customerId, { phoneE164: `+97517${faker.string.numeric(6)}` }),
  },
  {
    role: 'staff',
    weight: 1,
    perform: (context, { amount }) =>
      createExpense(context, {
        amount,
        method: 'credit',
        category: 'Stock',
        supplierName: 'Norbu Wholesale',
        dueDate: toLocalDate(context.now),
      }),
  },
  { role: 'staff', weight: 2, perform: (context, { image }) => createReceipt(context, image) },
  {
    role: 'owner',
    weight: 1,
    perform: (context, { faker, amount }) =>
      sampleOne(faker, listRecords(context.database, 'receipt')).map(({ id }) =>
        correctReceiptFields(context, id, { amount: String(amount) }),
      ),
  },
  {
    role: 'owner',
    weight: 1,
    perform: (context, { amount, customerId }) => editCustomer(context, customerId, { creditLimit: amount }),
  },
  {
    role: 'owner',
    weight: 3,
    perform: (context, { faker, amount }) =>
      sampleEntry(context, faker).map(({ id }) => editTransaction(context, id, { amount })),
  },
  {
    role: 'owner',
    weight: 2,
    perform: (context, { faker }) =>
      sampleEntry(context, faker).map(({ id }) => voidEntry(context, { id, reason: 'Mistake' })),
  },
  {
    role: 'owner',
    weight: 2,
    perform: (context, { faker, amount }) =>
      sampleOne(faker, listOpenPayables(context)).map(({ id, remainingAmount }) =>
        payPayable(context, {
          payableId: id,
          amount: Math.min(amount, remainingAmount),
          method: 'cash',
          category: 'Stock',
        }),
      ),
  },
  {
    role: 'owner',
    weight: 0.5,
    perform: (context, { faker }) =>
      sampleOne(faker, listOpenPayables(context)).map(({ id }) => cancelPayable(context, id, 'Returned')),
  },
  {
    role: 'owner',
    weight: 1,
    perform: (context, { faker, amount }) =>
      createCashTransfer(context, {
        kind: faker.helpers.arrayElement(TRANSFER_KINDS),
        amount,
        note: null,
        date: null,
      }),
  },
];
