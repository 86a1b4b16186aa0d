import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharingService } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('text goes through the Share API, because expo-sharing takes only files', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharingService.shareText('Balance: Nu 500.00');

  expect(share).toHaveBeenCalledWith({ message: 'Balance: Nu 500.00' });
});

test('a file is shared with its MIME type', async () => {
  await sharingService.shareFile({ uri: 'file:///a.csv', name: 'a.csv', mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', { mimeType: 'text/csv' });
});

test('a rendered PDF takes its name, and replaces an earlier file of that name', async () => {
  const printedFile = new File(Paths.cache, 'random-name.pdf');
  printedFile.write('new statement');
  new File(Paths.cache, 'Statement.pdf').write('earlier statement');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  const { uri } = await sharingService.renderPdf('<p></p>', 'Statement.pdf');

  expect(uri).toMatch(/\/Statement\.pdf$/);
  expect(await new File(uri).text()).toBe('new statement');
});
