import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountSession } from '@/api/generated';
import type { DeviceState } from '@/db/repositories/device-state';
import type { Shop } from '@/db/repositories/shop';
import type { LocalDate } from '@/domain/dates';

export type SignOutReason = 'requested' | 'revoked' | 'tokenInvalid' | 'accountDeleted';

/** Kept in memory only; the device token also has a copy in the secure store. */
export interface SessionState {
  /** Held between an e-mail sign-in and the linking of this device. */
  accountSession: AccountSession | null;
  deviceToken: string | null;
  /** Issued by an owner's online PIN check, and dropped on lock. */
  ownerToken: string | null;
  /** The member who last unlocked; it stays set while locked, so that their screens stay mounted. */
  memberId: string | null;
  isLocked: boolean;
  signOutReason: SignOutReason | null;
}

/** The parts of the database that screens need synchronously. `publishChanges` refreshes them. */
export interface DeviceSnapshot extends Pick<
  DeviceState,
  'deviceId' | 'isRestoring' | 'isRevoked' | 'isChecklistDismissed' | 'appearance' | 'lastSyncAt'
> {
  shop: Shop | null;
  today: LocalDate;
  pendingCount: number;
  rejectedCount: number;
  /** Rises with every change to the records. */
  dataVersion: number;
}

export interface ConnectionState {
  hasNetwork: boolean;
  isServerReachable: boolean;
  /** The pulled fraction, from 0 to 1, of the running pull. */
  pullProgress: number;
  /** Rises whenever the till's status may have changed. */
  tillStatusVersion: number;
}

export interface Stores {
  session: StoreApi<SessionState>;
  device: StoreApi<DeviceSnapshot>;
  connection: StoreApi<ConnectionState>;
}

export const SIGNED_OUT_SESSION: SessionState = {
  accountSession: null,
  deviceToken: null,
  ownerToken: null,
  memberId: null,
  isLocked: true,
  signOutReason: null,
};

export function createStores(snapshot: DeviceSnapshot): Stores {
  return {
    session: createStore(() => SIGNED_OUT_SESSION),
    device: createStore(() => snapshot),
    connection: createStore<ConnectionState>(() => ({
      hasNetwork: true,
      isServerReachable: true,
      pullProgress: 0,
      tillStatusVersion: 0,
    })),
  };
}
