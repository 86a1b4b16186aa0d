import { invariant } from 'es-toolkit';

import { findEntryDetails } from '@/db/repositories/entry-details';
import { buildLineItem, buildTransaction } from '@dev/factories';
import { createTestDevice } from '@dev/testing/test-device';

import { toEntryCorrection, toEntryValues } from './entry-form';

// The mask library imports React Native only for its input component.
jest.mock('react-native', () => ({}));

test.each([500_00, 400_00, 300_00])(
  'an untouched form keeps amount %d beside items of 40000',
  async (amount) => {
    const device = await createTestDevice();
    const sale = buildTransaction({ amount, items: [buildLineItem({ unitPrice: 400_00 })] });
    device.seed('transaction', [sale]);
    const details = device.owner.read(findEntryDetails, sale.id);
    invariant(details, 'details must not be null');

    expect(toEntryCorrection(details, toEntryValues(details)).amountsByPartId).toEqual({ [sale.id]: amount });
  },
);
