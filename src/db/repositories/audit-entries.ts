import type { AuditEntry } from '@/domain/records';
import type auditLabels from '@/locales/en/audit.json';

import type { WriteContext } from '../context';
import { saveRecord } from '../save-record';

type AuditLabels = typeof auditLabels;

/** Derived from the labels, so that every action has one: "transaction.voided" and so on. */
export type AuditAction = {
  [Subject in keyof AuditLabels]: `${Subject}.${keyof AuditLabels[Subject] & string}`;
}[keyof AuditLabels];

export function addAuditEntry(
  context: WriteContext,
  action: AuditAction,
  targetId: string,
  details: AuditEntry['details'] = {},
): void {
  saveRecord(context, 'auditEntry', {
    id: context.createId(),
    actorId: context.actor.id,
    action,
    targetId,
    at: context.now,
    details,
  });
}
