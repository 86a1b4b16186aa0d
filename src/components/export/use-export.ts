import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createApiClient } from '@/api/client';
import type { DateRange } from '@/domain/dates';
import { ArchiveTooLargeError, exportArchive, type ExportResult } from '@/export/archive-export';
import { ExportCancelledError, type ExportJob, type ExportProgress } from '@/export/job';
import { exportTable } from '@/export/table-export';
import type { TableName } from '@/export/tables';
import { showErrorToast } from '@/feedback/toast';
import { useReadContext } from '@/hooks/use-local-query';
import { useRuntime, useServices } from '@/hooks/use-runtime';
import type { LocalFile } from '@/platform/services';
import { loadReceiptImage } from '@/sync/image-download';

export type ExportTarget = TableName | 'archive';

export type ExportState = { target: ExportTarget } & (
  | { status: 'running'; progress: ExportProgress | null }
  | { status: 'finished'; result: ExportResult }
  | { status: 'failed'; reason: 'tooLarge' | 'unknown' }
);

export interface ExportControls {
  state: ExportState | null;
  startExport(target: ExportTarget): Promise<void>;
  cancelExport(): void;
  shareFile(file: LocalFile): Promise<void>;
}

/** Runs one export at a time, and cancels it when the screen closes. */
export function useExport(range: DateRange | null): ExportControls {
  const { t } = useTranslation('dataExport');
  const runtime = useRuntime();
  const { session } = runtime.stores;
  const { apiUrl, files, sharing, reportError } = useServices();
  const getContext = useReadContext();
  const [state, setState] = useState<ExportState | null>(null);
  const controller = useRef<AbortController | null>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function shareFile(file: LocalFile): Promise<void> {
    try {
      await sharing.shareFile(file);
    } catch (error) {
      reportError(error);
      showErrorToast(t('errors.share'));
    }
  }

  async function runJob(target: ExportTarget, signal: AbortSignal): Promise<ExportResult> {
    const job: ExportJob = {
      scope: { ...getContext(), range },
      files,
      signal,
      onProgress: (progress) => setState({ target, status: 'running', progress }),
    };
    if (target !== 'archive') return { file: await exportTable(job, target), missingImageCount: 0 };
    const client = createApiClient(apiUrl, { token: session.getState().deviceToken, signal });
    return exportArchive(job, (receipt) => loadReceiptImage(runtime, client, receipt));
  }

  function handleFailure(target: ExportTarget, error: unknown): void {
    if (error instanceof ExportCancelledError) return setState(null);
    const isTooLarge = error instanceof ArchiveTooLargeError;
    if (!isTooLarge) reportError(error);
    setState({ target, status: 'failed', reason: isTooLarge ? 'tooLarge' : 'unknown' });
  }

  async function startExport(target: ExportTarget): Promise<void> {
    if (controller.current !== null) return;
    controller.current = new AbortController();
    setState({ target, status: 'running', progress: null });
    try {
      const result = await runJob(target, controller.current.signal);
      setState({ target, status: 'finished', result });
      // A long export can outlast the PIN session, and the share sheet must not open over the lock screen.
      if (result.missingImageCount === 0 && !session.getState().isLocked) void shareFile(result.file);
    } catch (error) {
      handleFailure(target, error);
    }
    controller.current = null;
  }

  return { state, startExport, cancelExport: () => controller.current?.abort(), shareFile };
}
