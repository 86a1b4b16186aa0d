import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TillStatus } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { formatDayTime } from '@/components/ui/date-labels';
import { DetailLine } from '@/components/ui/detail-line';
import { Column, Divider } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/query-view';
import { requestConfirmation } from '@/feedback/prompts';
import { useOwnerMutation } from '@/hooks/use-owner-request';
import { useIsOnline } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';
import { useTillStatus } from '@/hooks/use-till-status';
import { unpairTill } from '@/runtime/administration';

import { StatusCard } from './status-card';
import { PairingButton, PairingSteps } from './till-pairing';
import { getTillState, TILL_APPEARANCES } from './till-state';

function PairedTill({ status, onUnpaired }: { status: TillStatus; onUnpaired: () => void }): ReactNode {
  const { t } = useTranslation('settings');
  const { today } = useShop();
  const { mutate, isPending } = useOwnerMutation(unpairTill, onUnpaired);
  const { deviceId, label, lastSeenAt, connected } = status;
  if (deviceId === null || label === null || lastSeenAt === null) return null;

  const confirmUnpairing = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('till.unpairQuestion'),
      message: t('till.unpairMessage'),
      confirmLabel: t('till.unpair'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(deviceId);
  };

  return (
    <Column gap="md">
      <Divider />
      <DetailLine label={t('till.name')} value={label} />
      {!connected && <DetailLine label={t('till.lastSeen')} value={formatDayTime(lastSeenAt, today)} />}
      <Button variant="danger" label={t('till.unpair')} isBusy={isPending} onPress={confirmUnpairing} />
    </Column>
  );
}

export function TillScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const query = useTillStatus();
  const state = getTillState(query.data, isOnline);
  const cardProps = {
    ...TILL_APPEARANCES[state],
    label: t('till.status'),
    title: t(`till.states.${state}`),
    caption: t(`till.captions.${state}`),
  };
  return (
    <Page
      title={t('pages.till')}
      // The key closes the pairing code's sheet as soon as a till has used the code.
      footer={
        <PairingButton
          key={query.data?.deviceId}
          isPaired={query.data?.paired ?? false}
          disabled={state === 'unknown'}
        />
      }
    >
      {isOnline ? (
        <QueryView query={query}>
          {(status) => (
            <StatusCard {...cardProps}>
              <PairedTill status={status} onUnpaired={() => query.refetch()} />
            </StatusCard>
          )}
        </QueryView>
      ) : (
        <StatusCard {...cardProps} />
      )}
      {state === 'unpaired' && <PairingSteps />}
    </Page>
  );
}
