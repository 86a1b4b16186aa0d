import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/forms/reason-sheet';
import { Button } from '@/components/ui/button';
import { AmountLine, DetailLine } from '@/components/ui/detail-line';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { voidCashMovement } from '@/db/repositories/cash';
import { formatDateTime } from '@/domain/dates';
import type { CashMovement } from '@/domain/records';
import { showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useMemberName } from '@/hooks/use-shop';

export function MovementSheet({
  movement,
  onClose,
}: {
  movement: CashMovement;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['cash', 'common']);
  const { id, kind, amount, countedAmount, note, voided, voidReason } = movement;
  const authorName = useMemberName(movement.createdBy);
  const [isVoiding, setIsVoiding] = useState(false);
  const saveVoid = useLocalMutation(voidCashMovement, () => {
    onClose();
    showToast(t('void.saved'));
  });

  if (isVoiding) {
    return (
      <ReasonSheet
        title={t('void.title')}
        message={t('void.message')}
        suggestions={t('void.suggestions', { returnObjects: true })}
        confirmLabel={t('void.confirm')}
        onConfirm={(reason) => saveVoid({ id, reason })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t(`kinds.${kind}`)} onClose={onClose}>
      <Column gap="md">
        {countedAmount !== null && <AmountLine label={t('close.expected')} amount={countedAmount - amount} />}
        {countedAmount !== null && <AmountLine label={t('close.counted')} amount={countedAmount} />}
        <AmountLine isSigned isTotal label={t('movement.effect')} amount={amount} />
        <DetailLine label={t('common:fields.date')} value={formatDateTime(movement.occurredAt)} />
        {authorName !== null && <DetailLine label={t('movement.author')} value={authorName} />}
        {note !== null && <DetailLine label={t('common:fields.note')} value={note} />}
        {voidReason !== null && <DetailLine label={t('common:entry.voided')} value={voidReason} />}
      </Column>
      {!voided && (
        <Button variant="danger" icon="ban" label={t('void.open')} onPress={() => setIsVoiding(true)} />
      )}
    </Sheet>
  );
}
