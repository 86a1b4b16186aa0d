import { parseEntryFilter } from './entry-filter';

test('a start date alone selects that day', () => {
  expect(parseEntryFilter({ startDate: '2027-01-09', kind: 'expense' })).toEqual({
    range: { startDate: '2027-01-09', endDate: '2027-01-09' },
    kind: 'expense',
  });
});

test.each([
  { startDate: '2027-02-30' },
  { startDate: 'Invalid Date' },
  { kind: 'refund' },
  { method: 'cheque' },
])('the invalid parameter %j is ignored', (parameters) => {
  expect(parseEntryFilter(parameters)).toEqual({});
});
