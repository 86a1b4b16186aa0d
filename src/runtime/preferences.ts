import { type DeviceState, updateDeviceState } from '@/db/repositories/device-state';
import type { DeviceContext } from '@/sync/context';

export function setPreferences(
  { database, publishChanges }: DeviceContext,
  preferences: Partial<Pick<DeviceState, 'appearance' | 'isChecklistDismissed'>>,
): void {
  updateDeviceState(database, preferences);
  publishChanges();
}
