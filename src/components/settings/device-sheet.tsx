import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createRequiredTextRule } from '@/components/forms/rules';
import { MAX_LENGTH } from '@/domain/limits';
import type { Device } from '@/domain/records';
import { requestConfirmation } from '@/feedback/prompts';
import { showToast } from '@/feedback/toast';
import { useOwnerMutation } from '@/hooks/use-owner-request';
import { renameDevice, revokeDevice } from '@/runtime/administration';

import { TextSheet } from './text-sheet';

interface DeviceSheetProps {
  device: Device;
  /** The current device signs out instead of revoking itself, which would send its pending records to review. */
  isCurrent: boolean;
  onClose: () => void;
}

export function DeviceSheet({ device, isCurrent, onClose }: DeviceSheetProps): ReactNode {
  const { t } = useTranslation('settings');
  const renaming = useOwnerMutation(
    (context, label: string) => renameDevice(context, device.id, label),
    onClose,
  );
  const revocation = useOwnerMutation(revokeDevice, () => {
    onClose();
    showToast(t('devices.revoked', { name: device.label }));
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('devices.revokeQuestion', { name: device.label }),
      message: t(device.kind === 'till' ? 'till.unpairMessage' : 'devices.revokeMessage'),
      confirmLabel: t('devices.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate(device.id);
  }

  return (
    <TextSheet
      title={device.label}
      label={t('devices.name')}
      hint={t(isCurrent ? 'devices.currentHint' : 'devices.otherHint')}
      initialText={device.label}
      rule={createRequiredTextRule(MAX_LENGTH.name)}
      isBusy={renaming.isPending || revocation.isPending}
      onSave={renaming.mutate}
      onRemove={isCurrent ? undefined : confirmRevocation}
      onClose={onClose}
    />
  );
}
