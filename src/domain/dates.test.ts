import { countDaysBetween, formatDateTime, getPeriodRange, toLocalDate, toTimestampRange } from './dates';

test.each([
  ['2027-01-09T17:59:00Z', '2027-01-09'],
  ['2027-01-09T18:01:00Z', '2027-01-10'],
])('toLocalDate maps %s to the Thimphu date %s', (instant, expectedDate) => {
  expect(toLocalDate(Date.parse(instant))).toBe(expectedDate);
});

test('toTimestampRange ends at the Thimphu midnight after endDate', () => {
  expect(toTimestampRange({ startDate: '2027-01-09', endDate: '2027-01-10' })).toEqual({
    start: Date.parse('2027-01-08T18:00:00Z'),
    end: Date.parse('2027-01-10T18:00:00Z'),
  });
});

test('getPeriodRange puts a Sunday at the end of its week', () => {
  expect(getPeriodRange('2027-01-10', 'week')).toEqual({ startDate: '2027-01-04', endDate: '2027-01-10' });
});

test('getPeriodRange includes the leap day in February', () => {
  expect(getPeriodRange('2028-02-10', 'month')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

test('countDaysBetween counts across a year boundary', () => {
  expect(countDaysBetween('2026-12-30', '2027-01-02')).toBe(3);
});

test('formatDateTime formats in Thimphu time', () => {
  expect(formatDateTime(Date.parse('2027-01-09T08:05:00Z'))).toBe('9 Jan 2027, 2:05 pm');
});
