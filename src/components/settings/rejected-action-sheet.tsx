import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/item-row';
import { Row } from '@/components/ui/layout';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { retryRejectedAction, type UnsyncedAction } from '@/db/repositories/unsynced-actions';
import { requestConfirmation } from '@/feedback/prompts';
import { showErrorToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useRuntime } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';
import { discardRejectedAction } from '@/runtime/manual-sync';

import { UnsyncedActionRow } from './unsynced-action-row';

export function RejectedActionSheet({
  action,
  onClose,
}: {
  action: UnsyncedAction;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const runtime = useRuntime();
  const { member } = useShop();
  const retryAction = useLocalMutation(retryRejectedAction, onClose);
  const {
    mutate: discardAction,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => discardRejectedAction(runtime, member, action.actionId),
    onSuccess: (isDiscarded) => (isDiscarded ? onClose() : showErrorToast(t('common:errors.unreachable'))),
  });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('discard.question'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) discardAction();
  }

  return (
    <Sheet title={t('status.rejected')} onClose={onClose}>
      <RowGroup>
        <UnsyncedActionRow action={action} />
      </RowGroup>
      {action.rejectionCode !== null && (
        <Notice tone="warning" message={t(`rejections.${action.rejectionCode}.advice`)} />
      )}
      <ErrorNotice error={error} />
      <Row gap="sm">
        <Button
          size="large"
          grow
          variant="danger"
          label={t('discard.title')}
          isBusy={isPending}
          onPress={confirmDiscard}
        />
        <Button
          size="large"
          grow
          label={t('common:actions.retry')}
          disabled={isPending}
          onPress={() => retryAction(action.actionId)}
        />
      </Row>
    </Sheet>
  );
}
