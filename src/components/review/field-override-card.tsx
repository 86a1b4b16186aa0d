import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatFieldValue } from '@/components/receipts/format-field';
import { ReceiptRecordRow } from '@/components/receipts/receipt-row';
import { resolveReviewItem, restoreExtractedValue } from '@/db/repositories/review-decisions';
import { parseFieldOverride } from '@/domain/review-details';
import { useReceipt } from '@/hooks/use-receipt';
import { useMemberName } from '@/hooks/use-shop';

import { type ItemCardProps, MissingTargetRow, ReviewCard } from './review-card';
import { useDecision } from './use-decision';

export function FieldOverrideCard({ item }: ItemCardProps): ReactNode {
  const { t } = useTranslation(['review', 'receipts']);
  const receipt = useReceipt(item.targetId).data;
  const member = useMemberName(item.createdBy) ?? t('unknownMember');
  const override = parseFieldOverride(item);
  const keepChange = useDecision((context) => resolveReviewItem(context, item, 'accepted'));
  const undoChange = useDecision((context) => restoreExtractedValue(context, item));
  const message = override
    ? t('override.message', {
        member,
        field: t(`receipts:field.names.${override.field}`),
        before: formatFieldValue(override.field, override.extractedValue),
        after: formatFieldValue(override.field, override.correctedValue),
      })
    : t('override.plainMessage', { member });
  const buttons = compact([
    override && receipt && { label: t('override.undo'), onPress: undoChange },
    { label: t('override.keep'), onPress: keepChange },
  ]);
  return (
    <ReviewCard item={item} message={message} buttons={buttons}>
      {receipt && <ReceiptRecordRow receipt={receipt} />}
      {receipt === null && <MissingTargetRow />}
    </ReviewCard>
  );
}
