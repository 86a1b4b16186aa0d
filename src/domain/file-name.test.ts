import { buildFileName } from './file-name';

test.each([
  ['Statement 2027-01-09 Karma Wangmo', 'Statement-2027-01-09-Karma-Wangmo.pdf'],
  ['../../a/b\\c: <b>& 100%?#', 'a-b-c-b-100.pdf'],
  ['བཀྲ་ཤིས།', 'བཀྲ-ཤིས.pdf'],
  ['../', 'document.pdf'],
])('buildFileName converts "%s" to "%s"', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});

test('a file name of four-byte characters stays within 255 bytes', () => {
  expect(Buffer.byteLength(buildFileName('𠀀'.repeat(200), 'pdf'))).toBe(244);
});
