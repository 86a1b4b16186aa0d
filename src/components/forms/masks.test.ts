import { parseBhutanPhone } from '@/domain/phone';

import { maskAmount, maskPhone } from './masks';

// The mask library imports React Native only for its input component.
jest.mock('react-native', () => ({}));

function typeCharacters(text: string, applyMask: (text: string) => string) {
  return [...text].reduce((value, character) => applyMask(value + character), '');
}

test.each([
  ['1250', '1,250'],
  ['1250000.5', '1,250,000.5'],
  ['1250.', '1,250.'],
  ['1,25,000', '125,000'],
  ['0', '0'],
  ['', ''],
])('maskAmount formats "%s" as "%s"', (text, expectedText) => {
  expect(maskAmount(text)).toBe(expectedText);
});

test.each(['-50', '12a', '1.2.3', 'Nu 50'])('maskAmount leaves "%s" unchanged', (text) => {
  expect(maskAmount(text)).toBe(text);
});

test('maskAmount regroups the digits after a deletion', () => {
  expect(maskAmount('1,25')).toBe('125');
});

test.each([
  ['171', '17 1'],
  ['17123456', '17 12 34 56'],
  ['+975-77123456', '77 12 34 56'],
  ['0097517123456', '17 12 34 56'],
  ['02 322456', '2 322 456'],
])('maskPhone formats "%s" as "%s"', (text, expectedText) => {
  expect(maskPhone(text)).toBe(expectedText);
});

test.each(['+919876543210', '171234567', 'none'])('maskPhone leaves "%s" unchanged', (text) => {
  expect(maskPhone(text)).toBe(text);
});

test('maskPhone drops a trailing space, so that backspace passes it', () => {
  expect(maskPhone('17 12 ')).toBe('17 12');
});

test.each([
  ['17 12 34 56', '+97517123456'],
  ['+975-77123456', '+97577123456'],
  ['0097517123456', '+97517123456'],
  ['97577123456', '+97577123456'],
  ['02-322456', '+9752322456'],
  ['07-251234', '+9757251234'],
])('"%s" typed through maskPhone parses as %s', (text, expectedNumber) => {
  expect(parseBhutanPhone(typeCharacters(text, maskPhone))).toBe(expectedNumber);
});
