/** The words and figures of a slip or bill, which the image and the PDF both lay out. */
import { compact } from 'es-toolkit';

import { BUSINESS_PROFILES, type BusinessProfile } from '@/constants/business-types';
import type { SaleDocument } from '@/db/repositories/sale-documents';
import type { Shop } from '@/db/repositories/shop';
import { formatDate, formatDateTime } from '@/domain/dates';
import { type LineItem, MONEY_METHODS } from '@/domain/records';
import { sumByMethod } from '@/domain/sale-draft';
import { i18n } from '@/locales';

const t = i18n.getFixedT(null, ['sales', 'common']);

type DocumentKind = BusinessProfile['features']['saleDocument'];

export interface AmountRow {
  label: string;
  amount: number;
  isTotal?: boolean;
}

export interface DocumentContent {
  kind: DocumentKind;
  title: string;
  caption: string;
  voidNotice: string | null;
  facts: { label: string; value: string }[];
  items: LineItem[];
  /** The totals, the payments and the balance; an empty group is left out. */
  amountGroups: AmountRow[][];
  showsPaymentDetails: boolean;
}

function listTotalRows({ subtotal, discount, adjustment, total }: SaleDocument): AmountRow[] {
  return compact([
    (discount > 0 || adjustment !== 0) && { label: t('subtotal'), amount: subtotal },
    adjustment > 0 && { label: t('items.plainAmount'), amount: adjustment },
    discount > 0 && { label: t('discount'), amount: -discount },
    adjustment < 0 && { label: t('document.adjustment'), amount: adjustment },
    { label: t('total'), amount: total, isTotal: true },
  ]);
}

function listPaymentRows(
  { payments, advanceUsed, amountDue }: SaleDocument,
  kind: DocumentKind,
): AmountRow[] {
  const isAdvanceTaken = kind === 'serviceSlip' && amountDue > 0;
  const paidRows = [
    { label: t('document.advanceUsed'), amount: advanceUsed },
    ...MONEY_METHODS.map((method) => ({
      label: isAdvanceTaken ? t(`document.advanceBy.${method}`) : t(`document.paidBy.${method}`),
      amount: sumByMethod(payments, method),
    })),
  ].filter((row) => row.amount > 0);
  if (kind === 'saleSlip' && amountDue === 0) return paidRows;
  return [...paidRows, { label: t('document.amountDue'), amount: amountDue, isTotal: true }];
}

function listBalanceRows(document: SaleDocument, kind: DocumentKind): AmountRow[] {
  const { customerName, previousBalance, newBalance } = document;
  const hasBalances =
    kind === 'numberedBill' ? customerName !== null : previousBalance !== 0 && newBalance !== previousBalance;
  if (!hasBalances) return [];
  return [
    {
      label: t(previousBalance < 0 ? 'document.previousAdvance' : 'document.previousBalance'),
      amount: Math.abs(previousBalance),
    },
    {
      label: t(newBalance < 0 ? 'document.advanceLeft' : 'document.newBalance'),
      amount: Math.abs(newBalance),
      isTotal: true,
    },
  ];
}

function listFacts(document: SaleDocument, { business, members }: Shop): DocumentContent['facts'] {
  const { customerName, servedBy, dueDate, amountDue, reference } = document;
  const terms: { context?: string } = { context: BUSINESS_PROFILES[business.type].termsContext };
  const worker = members.find((member) => member.id === servedBy);
  return compact([
    customerName && { label: t('common:terms.customer', terms), value: customerName },
    worker && { label: t('servedBy'), value: worker.name },
    amountDue > 0 && dueDate && { label: t('payment.dueDate', terms), value: formatDate(dueDate) },
    reference && { label: t('common:fields.reference'), value: reference },
  ]);
}

/** A sale with a bill number stays a bill after the shop changes its type. */
export function buildDocumentContent(document: SaleDocument, shop: Shop): DocumentContent {
  const { billNumber, voided } = document;
  const kind =
    billNumber === null ? BUSINESS_PROFILES[shop.business.type].features.saleDocument : 'numberedBill';
  const paymentRows = voided ? [] : listPaymentRows(document, kind);
  const balanceRows = voided ? [] : listBalanceRows(document, kind);
  return {
    kind,
    title: compact([t(`document.titles.${kind}`), billNumber]).join(' '),
    caption: formatDateTime(document.occurredAt),
    voidNotice: voided ? t('document.voided') : null,
    facts: listFacts(document, shop),
    items: document.items,
    amountGroups: [listTotalRows(document), paymentRows, balanceRows].filter((rows) => rows.length > 0),
    showsPaymentDetails: document.amountDue > 0 || (balanceRows.length > 0 && document.newBalance > 0),
  };
}
