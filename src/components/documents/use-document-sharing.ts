import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { buildFileName } from '@/domain/file-name';
import { showErrorToast } from '@/feedback/toast';
import { useServices } from '@/hooks/use-runtime';

type ShareFormat = 'image' | 'pdf' | 'text' | 'link';

/**
 * Each function shows its own failure and resolves to whether the share sheet or app opened.
 * `title` is any text, from which the file gets a safe name.
 */
export interface DocumentSharing {
  /** Pass it to the `DocumentPaper` that `shareImage` captures. */
  paperRef: RefObject<View | null>;
  pendingFormat: ShareFormat | null;
  shareImage(title: string): Promise<boolean>;
  sharePdf(title: string, pageHtml: string): Promise<boolean>;
  shareText(text: string): Promise<boolean>;
  openLink(url: string): Promise<boolean>;
}

export function useDocumentSharing(): DocumentSharing {
  const { t } = useTranslation('statements');
  const { sharing, reportError } = useServices();
  const paperRef = useRef<View>(null);
  const [pendingFormat, setPendingFormat] = useState<ShareFormat | null>(null);

  async function runShare(format: ShareFormat, share: () => Promise<void>): Promise<boolean> {
    if (pendingFormat !== null) return false;
    setPendingFormat(format);
    try {
      await share();
      return true;
    } catch (error) {
      // A link fails when no app handles it, and that error's message contains the phone number and amounts.
      if (format !== 'link') reportError(error);
      showErrorToast(t(format === 'link' ? 'document.linkFailed' : 'document.shareFailed'));
      return false;
    } finally {
      setPendingFormat(null);
    }
  }

  return {
    paperRef,
    pendingFormat,
    shareImage: (title) =>
      runShare('image', async () =>
        sharing.shareFile(await sharing.captureView(paperRef, buildFileName(title, 'png'))),
      ),
    sharePdf: (title, pageHtml) =>
      runShare('pdf', async () =>
        sharing.shareFile(await sharing.renderPdf(pageHtml, buildFileName(title, 'pdf'))),
      ),
    shareText: (text) => runShare('text', () => sharing.shareText(text)),
    openLink: (url) => runShare('link', () => sharing.openUrl(url)),
  };
}
