import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type CreditRecording, recordCredit } from '@/db/repositories/reconciliation';
import { formatAmount } from '@/domain/money';
import { showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useServices } from '@/hooks/use-runtime';

/** A recorded row leaves the list, so the second tap of a double tap would record the row below it. */
const MIN_TAP_INTERVAL_MS = 400;

export function useRecordCredit(): (recording: CreditRecording) => void {
  const { t } = useTranslation('reconciliation');
  const { systemClock } = useServices();
  const lastSavedAt = useRef(-Infinity);
  const saveCredit = useLocalMutation(recordCredit, ({ id, kind, amount }) => {
    lastSavedAt.current = systemClock.getMonotonicTime();
    showToast(
      t(kind === 'sale' ? 'credit.saleRecorded' : 'credit.repaymentRecorded', {
        amount: formatAmount(amount),
      }),
      {
        label: t('credit.view'),
        onPress: () => router.push(`/transactions/${id}`),
      },
    );
  });
  return (recording) => {
    if (systemClock.getMonotonicTime() - lastSavedAt.current >= MIN_TAP_INTERVAL_MS) saveCredit(recording);
  };
}
