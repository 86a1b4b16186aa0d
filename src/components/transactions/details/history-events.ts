import { isPlainObject } from 'es-toolkit';

import { formatDate, formatDateTime } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import { type AuditEntry, PAYMENT_METHODS, type Transaction } from '@/domain/records';
import { i18n } from '@/locales';

const t = i18n.getFixedT(null, 'transactions');

export interface HistoryEvent {
  id: string;
  kind: 'added' | 'backdated' | 'edited' | 'voided' | 'limitOverridden';
  actorName: string | undefined;
  at: number;
  lines: string[];
}

/** Returns the name of the customer or member with that id. */
type NameLookup = (id: string) => string | undefined;

const EDITED_FIELDS = [
  'amount',
  'method',
  'occurredAt',
  'items',
  'discount',
  'category',
  'customerId',
  'dueDate',
  'servedBy',
  'reference',
  'note',
] as const;

/** `value` comes from an audit entry's untyped details. Returns undefined for an empty one. */
function formatValue(
  field: (typeof EDITED_FIELDS)[number],
  value: unknown,
  findName: NameLookup,
): string | undefined {
  if (typeof value === 'number') return field === 'occurredAt' ? formatDateTime(value) : formatAmount(value);
  if (typeof value !== 'string' || value === '') return undefined;
  if (field === 'customerId' || field === 'servedBy') return findName(value);
  if (field === 'dueDate') return formatDate(value);
  const method = PAYMENT_METHODS.find((candidate) => field === 'method' && candidate === value);
  return method ? i18n.t(`methods.${method}`) : t('history.quoted', { text: value });
}

function describeEdit({ before, after }: AuditEntry['details'], findName: NameLookup): string[] {
  if (!isPlainObject(before) || !isPlainObject(after)) return [];
  return EDITED_FIELDS.filter((field) => field in after).map((field) => {
    if (field === 'items') return t('history.itemsChanged');
    const values = {
      field: t(`fields.${field}`),
      before: formatValue(field, before[field], findName),
      after: formatValue(field, after[field], findName),
    };
    if (values.before === undefined) return t('history.fieldSet', values);
    return t(values.after === undefined ? 'history.fieldRemoved' : 'history.fieldChanged', values);
  });
}

function describeAction(
  { action, details }: AuditEntry,
  findName: NameLookup,
): Pick<HistoryEvent, 'kind' | 'lines'> | null {
  switch (action) {
    case 'transaction.edited':
      return { kind: 'edited', lines: describeEdit(details, findName) };
    case 'transaction.voided':
      return { kind: 'voided', lines: [t('history.reason', { reason: details.reason })] };
    case 'transaction.backdated':
      return { kind: 'backdated', lines: [] };
    case 'transaction.limit_overridden': {
      const values = {
        name: findName(String(details.approvedBy)),
        excess: formatAmount(Number(details.excessAmount)),
      };
      return { kind: 'limitOverridden', lines: [t('history.limitApproval', values)] };
    }
    default:
      return null;
  }
}

function findOriginalTime(auditTrail: AuditEntry[]): number | undefined {
  return auditTrail
    .map(({ details: { before } }) => isPlainObject(before) && before.occurredAt)
    .find((occurredAt) => typeof occurredAt === 'number');
}

/** Returns the entry's creation and each audited change, oldest first like `auditTrail`. */
export function listHistoryEvents(
  entry: Transaction,
  auditTrail: AuditEntry[],
  findName: NameLookup,
): HistoryEvent[] {
  const events = auditTrail.flatMap((auditEntry) => {
    const description = describeAction(auditEntry, findName);
    const { id, at, actorId } = auditEntry;
    return description ? [{ ...description, id, at, actorName: findName(actorId) }] : [];
  });
  if (events.some((event) => event.kind === 'backdated')) return events;

  const actorName = entry.source === 'till' ? i18n.t('entry.till') : findName(entry.createdBy);
  const at = findOriginalTime(auditTrail) ?? entry.occurredAt;
  return [{ id: entry.id, kind: 'added', actorName, at, lines: [] }, ...events];
}
