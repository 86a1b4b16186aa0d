import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { formatDayTime } from '@/components/ui/date-labels';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { ReceiptDetails } from '@/db/repositories/receipt-details';
import type { Receipt } from '@/domain/records';
import { useShop } from '@/hooks/use-shop';

import { ImagePlaceholder, ReceiptImage } from '../receipt-image';

interface ScanColumnProps {
  title: string;
  scannedAt: number;
  /** Null when the member may not see it. */
  receipt: Receipt | null;
}

function ScanColumn({ title, scannedAt, receipt }: ScanColumnProps): ReactNode {
  const { t } = useTranslation('receipts');
  const { today } = useShop();
  return (
    <Column role="group" aria-label={title} grow gap="sm">
      <Column>
        <Text variant="strong">{title}</Text>
        <Text variant="footnote" color="muted">
          {formatDayTime(scannedAt, today)}
        </Text>
      </Column>
      {receipt ? <ReceiptImage receipt={receipt} /> : <ImagePlaceholder message={t('duplicate.ownerOnly')} />}
    </Column>
  );
}

export function DuplicateComparison({
  details: { receipt, original },
}: {
  details: ReceiptDetails;
}): ReactNode {
  const { t } = useTranslation('receipts');
  if (original === null) return null;
  return (
    <Card>
      <Row gap="md" align="stretch">
        <ScanColumn title={t('duplicate.first')} scannedAt={original.createdAt} receipt={original.receipt} />
        <ScanColumn title={t('duplicate.current')} scannedAt={receipt.createdAt} receipt={receipt} />
      </Row>
      {original.receipt && (
        <Button
          variant="secondary"
          label={t('duplicate.openFirst')}
          onPress={() => router.push(`/receipts/${receipt.duplicateOfId}`)}
        />
      )}
    </Card>
  );
}
