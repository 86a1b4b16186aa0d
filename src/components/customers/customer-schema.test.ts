import { buildCustomer } from '@dev/factories';

import {
  customerSchema,
  EMPTY_CUSTOMER_VALUES,
  parseCustomerValues,
  toCustomerValues,
} from './customer-schema';

// The mask library imports React Native only for its input component.
jest.mock('react-native', () => ({}));

const values = { ...EMPTY_CUSTOMER_VALUES, name: 'Karma' };

test('empty optional fields parse as no phone, limit, terms or opening balance', () => {
  expect(parseCustomerValues(values)).toEqual({
    name: 'Karma',
    phoneE164: null,
    note: null,
    openingBalance: 0,
    creditLimit: null,
    paymentTermDays: null,
  });
});

test.each([
  { creditLimit: 0, paymentTermDays: 0, openingBalance: -1_250_50, phoneE164: '+9752322456' },
  { creditLimit: 100_000_00, paymentTermDays: 15, openingBalance: 5, phoneE164: '+97577123456' },
])('the form preserves the fields %j', (fields) => {
  expect(parseCustomerValues(toCustomerValues(buildCustomer(fields)))).toMatchObject(fields);
});

test.each(['-1', '1.5', 'ten', '3651'])('paymentTermDays "%s" is invalid', (paymentTermDays) => {
  expect(() => customerSchema.validateSync({ ...values, paymentTermDays })).toThrow(
    'Enter a number of days from 0 to 3650.',
  );
});
