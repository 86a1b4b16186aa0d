import type { ReactNode, RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { LocalFile, SharingService } from '@/platform/services';

import { createBlobFile } from './files';
import { showSystemDialog } from './system-dialog';

const TEXT_PREVIEW_LENGTH = 4000;

async function renderPreview({ uri, name, mimeType }: LocalFile): Promise<ReactNode> {
  if (mimeType.startsWith('image/')) return <img src={uri} alt={name} />;
  if (mimeType.startsWith('text/html')) return <iframe src={uri} title={name} />;
  if (mimeType.startsWith('text/'))
    return <pre>{(await (await fetch(uri)).text()).slice(0, TEXT_PREVIEW_LENGTH)}</pre>;
  return null;
}

async function showContent(title: string, content: ReactNode): Promise<void> {
  await showSystemDialog(title, () => content);
}

/** The browser's capture draws proportional digits at the positions of tabular ones, which leaves gaps. */
async function captureWithProportionalDigits(view: RefObject<View | null>): Promise<string> {
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = '* { font-variant-numeric: normal !important; }';
  try {
    return await captureRef(view, { format: 'png', result: 'data-uri' });
  } finally {
    style.remove();
  }
}

export const browserSharingService: SharingService = {
  shareText: (text) => showContent('Share sheet', <pre>{text}</pre>),
  shareFile: async (file) =>
    showContent(
      'Share sheet',
      <>
        <p>
          <a href={file.uri} download={file.name}>
            {file.name}
          </a>
        </p>
        {await renderPreview(file)}
      </>,
    ),
  openUrl: (url) => showContent('Open link', <pre>{decodeURIComponent(url)}</pre>),
  openAppSettings: () => showContent('Device settings', <p>A phone opens its settings for Tsideb here.</p>),
  // A page cannot print to a file by itself, so the preview shares the HTML that a phone would print.
  renderPdf: async (html, name) => createBlobFile([html], `${name}.html`, 'text/html;charset=utf-8'),
  captureView: async (view, name) => ({
    uri: await captureWithProportionalDigits(view),
    name,
    mimeType: 'image/png',
  }),
};
