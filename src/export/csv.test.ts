import { encodeCsvHeader, encodeCsvRows } from './csv';

function formatCell(value: string | number | null): string {
  return Buffer.from(encodeCsvRows([[value]])).toString();
}

test('the header starts with the UTF-8 byte order mark', () => {
  expect([...encodeCsvHeader(['Date']).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['=SUM(A1)', '+1+1', '-2+3', '@A1', '  =1+1', '\t=1+1', '=1+1\nsecond line'])(
  'the formula %j is escaped as text',
  (text) => {
    expect(formatCell(text)).toBe(`"'${text}"\r\n`);
  },
);

test.each(['700914482913', '0042', '12E3', '3-4', '1/2'])('the reference %j is escaped as text', (text) => {
  expect(formatCell(text)).toBe(`"'${text}"\r\n`);
});

test.each(['2027-01-09', '14:05', '17 12 34 56', 'ཀརྨ་རྡོ་རྗེ', 'Rice, oil;=1+1'])('%j is only quoted', (text) => {
  expect(formatCell(text)).toBe(`"${text}"\r\n`);
});

test('a negative number stays a number', () => {
  expect(formatCell(-200.5)).toBe('-200.5\r\n');
});

test('an empty page adds no line', () => {
  expect(encodeCsvRows([])).toHaveLength(0);
});
