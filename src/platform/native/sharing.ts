import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { LocalFile, SharingService } from '../services';

/** In points. iOS takes its margins from here; Android takes them from the document's `@page` rule. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** On iOS, the default strategy fails for a view that is much taller than the screen. */
const CAPTURE_OPTIONS = { format: 'png', useRenderInContext: true } as const;

/** The recipient sees the file's name, and the rendering libraries choose a random one. */
async function renameOutput(uri: string, name: string, mimeType: string): Promise<LocalFile> {
  const destination = new File(Paths.cache, name);
  await new File(uri).move(destination, { overwrite: true });
  return { uri: destination.uri, name, mimeType };
}

export const sharingService: SharingService = {
  shareText: async (message) => {
    await Share.share({ message });
  },
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  renderPdf: async (html, name) =>
    renameOutput((await printToFileAsync({ html, ...A4_PAGE })).uri, name, 'application/pdf'),
  captureView: async (view, name) => renameOutput(await captureRef(view, CAPTURE_OPTIONS), name, 'image/png'),
};
