import { formatPhone, parseBhutanPhone } from './phone';

test.each([
  ['17 12 34 56', '+97517123456'],
  ['+975-77123456', '+97577123456'],
  ['0097517123456', '+97517123456'],
  ['02 322456', '+9752322456'],
  ['2322456', '+9752322456'],
])('parseBhutanPhone parses "%s" as %s', (text, expectedNumber) => {
  expect(parseBhutanPhone(text)).toBe(expectedNumber);
});

test.each(['1712345', '99123456', '+919876543210', 'none'])(
  'parseBhutanPhone returns null for "%s"',
  (text) => {
    expect(parseBhutanPhone(text)).toBeNull();
  },
);

test('formatPhone groups the national digits', () => {
  expect(formatPhone('+97517123456')).toBe('17 12 34 56');
});
