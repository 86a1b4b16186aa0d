import { formatRangeInSentence } from './period-labels';

test.each([
  ['2027-01-08', '2027-01-08', 'yesterday'],
  ['2026-12-01', '2026-12-09', '1–9 Dec 2026'],
  ['2026-11-01', '2026-11-30', 'November 2026'],
  ['2026-12-28', '2027-01-02', '28 Dec 2026 – 2 Jan'],
])('the range from %s to %s reads "%s"', (startDate, endDate, expectedLabel) => {
  expect(formatRangeInSentence({ startDate, endDate }, '2027-01-09')).toBe(expectedLabel);
});
