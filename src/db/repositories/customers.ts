import { and, desc, eq, isNull, or } from 'drizzle-orm';

import { diffFields } from '@/domain/field-diff';
import { assertOwner } from '@/domain/permissions';
import type { Customer } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search-text';
import { assertNotBlank } from '@/domain/validation';

import type { ReadContext, WriteContext } from '../context';
import { getRecord } from '../record-store';
import { saveRecord } from '../save-record';
import { customers, customerSummaries } from '../schema';
import { addAuditEntry } from './audit-entries';
import { type CustomerAccount, selectCustomerAccounts } from './customer-accounts';

export type CustomerChanges = Partial<Omit<Customer, 'id' | 'updatedAt' | 'createdAt'>>;
export type NewCustomer = CustomerChanges & Pick<Customer, 'name'>;

const OWNER_FIELDS = ['creditLimit', 'paymentTermDays', 'openingBalance', 'archived'] as const;

const DEFAULT_FIELDS = {
  phoneE164: null,
  note: null,
  creditLimit: null,
  paymentTermDays: null,
  openingBalance: 0,
  archived: false,
} satisfies CustomerChanges;

function saveCustomer(
  context: WriteContext,
  draft: Omit<Customer, 'updatedAt'>,
  previous: CustomerChanges,
): Customer {
  assertNotBlank('name', draft.name);
  if (OWNER_FIELDS.some((field) => draft[field] !== previous[field])) assertOwner(context.actor);
  return saveRecord(context, 'customer', draft);
}

export function createCustomer(context: WriteContext, fields: NewCustomer): Customer {
  const draft = { ...DEFAULT_FIELDS, ...fields, id: context.createId(), createdAt: context.now };
  return saveCustomer(context, draft, DEFAULT_FIELDS);
}

/** The audit entry's details hold the changed fields as `before` and `after`. */
export function editCustomer(context: WriteContext, id: string, changes: CustomerChanges): Customer {
  const previous = getRecord(context.database, 'customer', id);
  const { fields, before, after } = diffFields(previous, changes);
  if (fields.length === 0) return previous;
  const customer = saveCustomer(context, { ...previous, ...after }, previous);
  addAuditEntry(context, 'customer.edited', id, { before, after });
  return customer;
}

/** Matches the same phone, or the same name unless two different phones tell the customers apart. */
export function findLikelyDuplicate(
  context: ReadContext,
  { name, phoneE164 }: NewCustomer,
): CustomerAccount | null {
  const hasSameName = eq(customerSummaries.sortName, normalizeSearchText(name));
  if (!phoneE164) return selectCustomerAccounts(context, hasSameName)[0] ?? null;
  const hasSamePhone = eq(customers.phoneE164, phoneE164);
  const condition = or(hasSamePhone, and(hasSameName, isNull(customers.phoneE164)));
  return selectCustomerAccounts(context, condition, [desc(hasSamePhone)])[0] ?? null;
}
