import { createChartAxis, createPeriod, getComparisonRange, stepPeriod, toPeriod } from './report-period';

test.each([
  ['day', '2027-01-09', '2027-01-08', '2027-01-08'],
  ['week', '2027-01-09', '2026-12-28', '2027-01-02'],
  ['month', '2027-03-30', '2027-02-01', '2027-02-28'],
  ['month', '2027-02-28', '2027-01-01', '2027-01-31'],
  ['year', '2028-02-29', '2027-01-01', '2027-02-28'],
] as const)('the %s of %s is compared with %s to %s', (unit, today, startDate, endDate) => {
  expect(getComparisonRange(createPeriod(today, unit), today)).toEqual({ startDate, endDate });
});

test('a custom period steps by its own length', () => {
  const period = toPeriod({ startDate: '2027-01-05', endDate: '2027-01-07' });

  expect(stepPeriod(period, -1)).toEqual({
    unit: 'custom',
    range: { startDate: '2027-01-02', endDate: '2027-01-04' },
  });
});

test('a range that is a whole month gets the unit month', () => {
  expect(toPeriod({ startDate: '2027-02-01', endDate: '2027-02-28' }).unit).toBe('month');
});

test.each([
  ['2027-01-09', 'day', 7],
  ['2026-11-09', 'day', 62],
  ['2026-11-08', 'month', 3],
  ['1990-01-01', 'month', 25],
])('the chart from %s until 9 January 2027 is by %s with %i bars', (startDate, unit, barCount) => {
  const axis = createChartAxis(toPeriod({ startDate, endDate: '2027-01-09' }), '2027-01-09');

  expect([axis.unit, axis.barDates.length]).toEqual([unit, barCount]);
});
