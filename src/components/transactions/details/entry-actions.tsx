import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/forms/reason-sheet';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { reportMistake, voidEntry } from '@/db/repositories/entry-corrections';
import type { EntryDetails } from '@/db/repositories/entry-details';
import { formatAmount } from '@/domain/money';
import { showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';

export function OwnerActions({ details: { entry, parts } }: { details: EntryDetails }): ReactNode {
  const { t } = useTranslation(['transactions', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const saveVoid = useLocalMutation(voidEntry, () => {
    setIsSheetOpen(false);
    showToast(t('void.saved'));
  });
  const amount = formatAmount(sumBy(parts, (part) => part.amount));
  return (
    <Row gap="sm">
      <Button grow variant="danger" icon="ban" label={t('void.open')} onPress={() => setIsSheetOpen(true)} />
      <Button
        grow
        variant="secondary"
        icon="pencil"
        label={t('common:actions.edit')}
        onPress={() => router.push(`/transactions/${entry.id}/edit`)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title={t('void.title')}
          message={t('void.message', { count: parts.length, amount })}
          suggestions={t('void.suggestions', { returnObjects: true })}
          confirmLabel={t('void.confirm')}
          onConfirm={(reason) => saveVoid({ id: entry.id, reason })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

export function StaffActions({ entryId }: { entryId: string }): ReactNode {
  const { t } = useTranslation('transactions');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const saveReport = useLocalMutation(reportMistake, () => {
    setIsSheetOpen(false);
    showToast(t('report.saved'));
  });
  return (
    <>
      <Button
        variant="outline"
        icon="flag-outline"
        label={t('report.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title={t('report.title')}
          message={t('report.message')}
          suggestions={t('report.suggestions', { returnObjects: true })}
          confirmLabel={t('report.confirm')}
          isDestructive={false}
          onConfirm={(reason) => saveReport({ id: entryId, reason })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
