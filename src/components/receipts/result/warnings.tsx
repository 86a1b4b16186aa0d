import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { ReceiptDetails } from '@/db/repositories/receipt-details';
import { formatTime } from '@/domain/dates';
import { useShop } from '@/hooks/use-shop';

import { describeReason } from './describe-status';

/** The warnings that do not affect the status. */
export function Warnings({ details }: { details: ReceiptDetails }): ReactNode {
  const { t } = useTranslation('receipts');
  const shop = useShop();
  const { receipt, nearbyEntry } = details;
  return (
    <>
      {receipt.reasons.includes('rrn_date_conflict') && (
        <Notice tone="warning" message={describeReason('rrn_date_conflict', details, shop)} />
      )}
      {nearbyEntry && (
        <Notice
          tone="warning"
          icon="help-circle"
          message={t('link.nearbyEntry', {
            time: formatTime(nearbyEntry.occurredAt),
            difference: describeReason('amount_differs', { ...details, entry: nearbyEntry }, shop),
          })}
        />
      )}
    </>
  );
}
