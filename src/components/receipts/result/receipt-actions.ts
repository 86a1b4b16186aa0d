/** Which actions the result screen offers, and where. */
import { compact } from 'es-toolkit';

import type { IconName } from '@/constants/theme';
import type { ReceiptDetails } from '@/db/repositories/receipt-details';
import { canReplaceImage } from '@/db/repositories/receipts';
import { canCreateEntry } from '@/domain/receipts/matching';
import { isPayeeCheckRequired } from '@/domain/receipts/payee';
import { isAwaitingEntry, listBlockingReasons, type ReceiptReason } from '@/domain/receipts/reasons';
import type { OpenShop } from '@/hooks/use-shop';

import type { ProcessingState } from './use-processing-state';

export const ACTION_ICONS = {
  done: 'checkmark',
  retry: 'refresh',
  typeFields: 'keypad',
  checkAmount: 'search',
  checkDate: 'search',
  checkPayee: 'search',
  checkReference: 'search',
  confirmScanTime: 'time',
  link: 'link',
  createSale: 'add-circle',
  createRepayment: 'arrow-down',
  createExpense: 'remove-circle',
  createPayable: 'calendar',
  openAccounts: 'card',
  clearDuplicate: 'git-branch',
  scanNext: 'scan',
  retake: 'camera',
  crop: 'crop',
  reject: 'ban',
  undoRejection: 'arrow-undo',
} as const satisfies Record<string, IconName>;

export type ActionName = keyof typeof ACTION_ICONS;

type Session = Pick<OpenShop, 'member' | 'isOwner' | 'settings'>;

const ACTIONS_BY_REASON: Partial<Record<ReceiptReason, ActionName>> = {
  payment_failed: 'reject',
  payment_pending: 'retake',
  amount_missing: 'retake',
  payee_differs: 'reject',
  amount_differs: 'reject',
  date_out_of_range: 'reject',
  method_differs: 'link',
  entry_already_linked: 'link',
  amount_uncertain: 'checkAmount',
  date_missing: 'confirmScanTime',
  date_uncertain: 'checkDate',
  payee_unchecked: 'checkPayee',
  payee_uncertain: 'checkPayee',
  reference_uncertain: 'checkReference',
};

/** The most likely kind of entry comes first. */
function listCreateActions({ receipt, payableId }: ReceiptDetails, { isOwner }: Session): ActionName[] {
  if (!canCreateEntry(receipt) || payableId !== null) return [];
  if (receipt.kind === 'screenshot') return ['createSale', 'createRepayment'];
  return compact(['createExpense', 'createSale', isOwner && 'createPayable'] as const);
}

export function getPrimaryAction(
  details: ReceiptDetails,
  session: Session,
  processingState: ProcessingState | null,
): ActionName {
  const { receipt, entry } = details;
  const createAction = (entry === null ? listCreateActions(details, session)[0] : undefined) ?? 'done';
  if (processingState === 'offline') return receipt.extractedAmount === null ? 'typeFields' : createAction;
  if (processingState !== null) return processingState === 'reading' ? 'done' : 'retry';
  if (isAwaitingEntry(receipt)) return createAction;
  const [reason] = listBlockingReasons(receipt);
  return (reason && ACTIONS_BY_REASON[reason]) ?? 'done';
}

function needsPayeeSettings({ receipt }: ReceiptDetails, { settings }: Session): boolean {
  if (receipt.reasons.includes('payee_unchecked')) return true;
  return (
    receipt.status === 'verified' && receipt.kind === 'screenshot' && !isPayeeCheckRequired(receipt, settings)
  );
}

/** The alternatives to the primary action that are likely enough to be shown on the page. */
export function listSuggestedActions(
  details: ReceiptDetails,
  session: Session,
  processingState: ProcessingState | null,
): ActionName[] {
  const { receipt, payableId } = details;
  if (processingState !== null) return processingState === 'reading' ? [] : ['retry', 'typeFields'];
  if (isAwaitingEntry(receipt) && payableId === null) return ['link', ...listCreateActions(details, session)];
  return compact([
    listBlockingReasons(receipt)[0] === 'date_out_of_range' && 'link',
    receipt.status === 'unreadable' && 'typeFields',
    session.isOwner && receipt.reasons.includes('duplicate_reference') && 'clearDuplicate',
    session.isOwner && receipt.status === 'rejected' && 'undoRejection',
    session.isOwner && needsPayeeSettings(details, session) && 'openAccounts',
  ] as const);
}

export function listMenuActions(details: ReceiptDetails, session: Session): ActionName[] {
  const { receipt } = details;
  if (receipt.status === 'rejected') return ['scanNext'];
  const isImageReplaceable = canReplaceImage(session.member, receipt);
  return compact([
    'scanNext',
    receipt.status !== 'duplicate' && 'link',
    ...listCreateActions(details, session),
    isImageReplaceable && 'retake',
    isImageReplaceable && 'crop',
    'reject',
  ] as const);
}
