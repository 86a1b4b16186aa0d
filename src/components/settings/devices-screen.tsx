import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listDevices } from '@/api/generated';
import { formatDayTime } from '@/components/ui/date-labels';
import { ItemRow } from '@/components/ui/item-row';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import type { IconName } from '@/constants/theme';
import { listShopDevices } from '@/db/repositories/devices';
import type { Device } from '@/domain/records';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useDeviceState, useIsOnline, useRuntime, useSessionState } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';

import { DeviceSheet } from './device-sheet';
import { OfflineNotice } from './offline-notice';

const KIND_ICONS: Record<Device['kind'], IconName> = {
  phone: 'phone-portrait',
  tablet: 'tablet-landscape',
  till: 'calculator',
};

/** A synced `lastSeenAt` lags by minutes. The server's is exact, but not worth a PIN prompt or an error. */
function useLastSeenLookup(): (device: Device) => number {
  const runtime = useRuntime();
  const hasOwnerToken = useSessionState((state) => state.ownerToken !== null);
  const { data: currentDevices } = useQuery({
    queryKey: ['serverDevices'],
    queryFn: async () => (await listDevices({ client: runtime.getClient('owner') })).data.devices,
    enabled: useIsOnline() && hasOwnerToken,
  });
  return (device) =>
    Math.max(device.lastSeenAt, currentDevices?.find(({ id }) => id === device.id)?.lastSeenAt ?? 0);
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { today } = useShop();
  const isOnline = useIsOnline();
  const currentDeviceId = useDeviceState((state) => state.deviceId ?? '');
  const query = useLocalQuery(['devices', currentDeviceId], (context) =>
    listShopDevices(context, currentDeviceId),
  );
  const getLastSeenAt = useLastSeenLookup();
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);

  function renderDevice(device: Device): ReactNode {
    const time = formatDayTime(getLastSeenAt(device), today);
    return (
      <ItemRow
        icon={KIND_ICONS[device.kind]}
        tone={device.revoked ? 'neutral' : 'accent'}
        title={device.label}
        caption={t(device.id === currentDeviceId ? 'devices.current' : 'devices.lastSeen', { time })}
        onPress={device.revoked ? undefined : () => setSelectedDevice(device)}
      />
    );
  }

  return (
    <Page title={t('pages.devices')} isScrollable={false}>
      <PagedList
        query={query}
        header={isOnline ? <Notice message={t('devices.note')} /> : <OfflineNotice />}
        getGroup={(device) => ({ title: t(device.revoked ? 'devices.removed' : 'devices.linked') })}
        renderItem={renderDevice}
        empty={null}
      />
      {selectedDevice && (
        <DeviceSheet
          device={selectedDevice}
          isCurrent={selectedDevice.id === currentDeviceId}
          onClose={() => setSelectedDevice(null)}
        />
      )}
    </Page>
  );
}
