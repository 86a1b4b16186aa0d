import { KIND_APPEARANCES } from '@/components/transactions/entry-appearance';
import type { IconName } from '@/constants/theme';
import type { OutboxPayload } from '@/db/schema';
import { formatAmount } from '@/domain/money';
import { i18n } from '@/locales';

import { getAuditLabel } from './describe-activity';

/** Names an outbox record in a shopkeeper's words. */
export function describePayload(
  { entity, data }: OutboxPayload,
  terms: { context?: string },
): { icon: IconName; title: string } {
  const t = i18n.getFixedT(null, 'sync', 'records');
  switch (entity) {
    case 'transaction': {
      const values = { kind: i18n.t(`kinds.${data.kind}`, terms), amount: formatAmount(data.amount) };
      return {
        icon: KIND_APPEARANCES[data.kind].icon,
        title: t(data.voided ? 'voidedTransaction' : entity, values),
      };
    }
    case 'payable':
      return {
        icon: 'calendar',
        title: t(entity, { name: data.supplierName, amount: formatAmount(data.amount) }),
      };
    case 'cashMovement':
      return { icon: 'wallet', title: t(entity, { amount: formatAmount(data.amount) }) };
    case 'customer':
      return { icon: 'person', title: `${i18n.t('terms.customer', terms)} · ${data.name}` };
    case 'catalogItem':
      return { icon: 'pricetags', title: t(entity, { name: data.name }) };
    case 'receipt':
      return { icon: 'receipt', title: t(entity) };
    case 'bankConfirmation':
      return { icon: 'business', title: t(entity) };
    case 'reviewItem':
      return { icon: 'flag', title: t(entity) };
    case 'business':
    case 'settings':
      return { icon: 'settings', title: t(entity) };
    case 'auditEntry':
      return { icon: 'time', title: getAuditLabel(data.action) };
  }
}
