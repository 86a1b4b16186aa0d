import { createApiClient } from '@/api/client';
import { hasErrorCode, isServerUnreachable } from '@/api/errors';
import { openLiveChannel } from '@/api/live-channel';
import { MINUTE_MS } from '@/domain/dates';
import type { SignOutReason } from '@/stores';

import type { DeviceContext, SyncContext } from './context';
import { uploadPendingImages } from './image-upload';
import { createRetryingTask } from './retrying-task';
import { syncRecords } from './sync-records';

/** The server's announcements are lost while its Redis is down, so devices also poll. */
const POLL_INTERVAL_MS = MINUTE_MS;

export interface SyncEngine {
  /** Resolves when the attempt has ended; the stores then show how it went. */
  requestSync(): Promise<void>;
  /** Resolves when the running and queued attempts, for records and for images, have ended. */
  waitUntilIdle(): Promise<void>;
  /** Resolves once nothing of this engine can write to the database any more. */
  stop(): Promise<void>;
}

/** Decides when to sync. Images have a task of their own, so that a slow upload never delays a sale. */
export function startSyncEngine(
  device: DeviceContext,
  deviceToken: string,
  onAccessLost: (reason: SignOutReason) => void,
): SyncEngine {
  const { services, stores } = device;
  const abortController = new AbortController();
  const { signal } = abortController;
  const context: SyncContext = {
    ...device,
    client: createApiClient(services.apiUrl, { token: deviceToken, signal }),
  };

  function handleSyncError(error: unknown): void {
    stores.connection.setState({ isServerReachable: !isServerUnreachable(error) });
    if (hasErrorCode(error, 'invalid_token')) onAccessLost('tokenInvalid');
    else if (hasErrorCode(error, 'account_deleted')) onAccessLost('accountDeleted');
    else reportUnexpectedError(error);
  }

  function reportUnexpectedError(error: unknown): void {
    if (!isServerUnreachable(error)) services.reportError(error);
  }

  function handleImageError(error: unknown): void {
    if (hasErrorCode(error, 'device_revoked')) void recordTask.request();
    else reportUnexpectedError(error);
  }

  async function runRecordSync(): Promise<void> {
    const outcome = await syncRecords(context);
    if (signal.aborted) return;
    stores.connection.setState({ isServerReachable: true });
    if (outcome === 'revoked') return onAccessLost('revoked');
    liveChannel.ensureConnected();
    void imageTask.request();
  }

  const recordTask = createRetryingTask({ run: runRecordSync, onError: handleSyncError, signal });
  const imageTask = createRetryingTask({
    run: () => uploadPendingImages(context),
    onError: handleImageError,
    signal,
  });

  const liveChannel = openLiveChannel(services.apiUrl, deviceToken, {
    onRevision: recordTask.request,
    onTillStatus: () =>
      stores.connection.setState((state) => ({ tillStatusVersion: state.tillStatusVersion + 1 })),
  });
  const pollTimer = setInterval(recordTask.request, POLL_INTERVAL_MS);
  const unsubscribeFromForeground = services.connectivity.subscribeToForeground(recordTask.request);
  const unsubscribeFromNetwork = services.connectivity.subscribeToNetwork((hasNetwork) => {
    stores.connection.setState({ hasNetwork });
    if (hasNetwork) void recordTask.request();
  });
  void recordTask.request();

  async function waitUntilIdle(): Promise<void> {
    await Promise.all([recordTask.waitUntilIdle(), imageTask.waitUntilIdle()]);
  }

  return {
    requestSync: recordTask.request,
    waitUntilIdle,
    stop: async () => {
      abortController.abort();
      liveChannel.close();
      clearInterval(pollTimer);
      unsubscribeFromForeground();
      unsubscribeFromNetwork();
      await waitUntilIdle();
    },
  };
}
