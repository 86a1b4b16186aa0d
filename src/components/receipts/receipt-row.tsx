import { compact } from 'es-toolkit';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { IconTile, TILE_SIZE } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { RADIUS } from '@/constants/theme';
import { formatTime } from '@/domain/dates';
import type { Receipt } from '@/domain/records';
import { useReceipt } from '@/hooks/use-receipt';
import { useReceiptImage } from '@/hooks/use-receipt-image';
import { createStyles } from '@/hooks/use-theme';

import { getStatusAppearance } from './status-appearance';

const SHOWN_REFERENCE_LENGTH = 5;
const NON_BREAKING_ELLIPSIS = '…\u2060';

/** References of one day share a prefix, so only the suffix distinguishes them. */
function shortenReference(reference: string): string {
  return reference.length > SHOWN_REFERENCE_LENGTH
    ? NON_BREAKING_ELLIPSIS + reference.slice(-SHOWN_REFERENCE_LENGTH)
    : reference;
}

function ReceiptThumbnail({ receipt }: { receipt: Receipt }): ReactNode {
  const styles = useStyles();
  const file = useReceiptImage(receipt).data;
  if (!file) return <IconTile name="receipt" tone="neutral" />;
  return (
    <Image
      aria-hidden
      source={{ uri: file.uri }}
      recyclingKey={receipt.imageId}
      cachePolicy="memory"
      contentPosition="top"
      style={styles.thumbnail}
    />
  );
}

export function ReceiptRecordRow({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation('receipts');
  const { name, icon, tone } = getStatusAppearance(receipt);
  return (
    <ItemRow
      leading={<ReceiptThumbnail receipt={receipt} />}
      title={
        receipt.extractedSender ?? t(`kinds.${receipt.extractedAmount === null ? 'unknown' : receipt.kind}`)
      }
      caption={compact([
        formatTime(receipt.createdAt),
        shortenReference(receipt.extractedReference ?? ''),
      ]).join(' · ')}
      onPress={() => router.push(`/receipts/${receipt.id}`)}
      trailing={
        <>
          {receipt.extractedAmount !== null && <AmountText amount={receipt.extractedAmount} />}
          <Badge label={t(`statuses.${name}`)} icon={icon} tone={tone} />
        </>
      }
    />
  );
}

/** Renders nothing when the receipt does not exist or the member may not see it. */
export function ReceiptRow({ receiptId }: { receiptId: string }): ReactNode {
  const receipt = useReceipt(receiptId).data;
  return receipt ? <ReceiptRecordRow receipt={receipt} /> : null;
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
