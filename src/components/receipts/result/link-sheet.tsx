import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/components/transactions/entry-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { listLinkableEntries } from '@/db/repositories/receipt-entries';
import type { Receipt } from '@/domain/records';
import { useReadContext } from '@/hooks/use-local-query';

interface LinkSheetProps {
  receipt: Receipt;
  onSelect: (transactionId: string) => void;
  onClose: () => void;
}

export function LinkSheet({ receipt, onSelect, onClose }: LinkSheetProps): ReactNode {
  const { t } = useTranslation('receipts');
  const getContext = useReadContext();
  // Read once, so that a sale arriving by sync does not reorder the rows during a tap.
  const [entries] = useState(() => listLinkableEntries(getContext(), receipt));
  return (
    <Sheet title={t('actions.link')} onClose={onClose} isFlush={entries.length > 0}>
      {entries.length === 0 && (
        <EmptyState
          icon="link"
          tone="neutral"
          title={t('link.emptyTitle')}
          message={t(`link.emptyMessages.${receipt.kind}`)}
        />
      )}
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} showsDate onPress={() => onSelect(entry.id)} />
      ))}
    </Sheet>
  );
}
