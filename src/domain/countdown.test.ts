import { formatCountdown } from './countdown';

test.each([
  [900_000, '15:00'],
  [61_500, '1:02'],
  [1, '0:01'],
  [0, '0:00'],
])('%i ms is formatted as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
