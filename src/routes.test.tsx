import { fireEvent, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

import { BUSINESS_TYPES } from '@/constants/business-types';
import { startPinSession } from '@/runtime/pin-session';
import { storePinVerifier } from '@/runtime/pin-verifier';
import {
  buildCatalogItem,
  buildCustomer,
  buildLineItem,
  buildPayable,
  buildReceipt,
  buildTransaction,
} from '@dev/factories';
import { flushQueries, renderRoute, routeContext } from '@dev/testing/render-route';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { DEVICE_LINK, NOW, OWNER, STAFF, TODAY } from '@dev/testing/test-shop';

/** One record of each entity has this id, so that it can fill any route's `[id]`. */
const RECORD_ID = STAFF.id;
const OWNER_PIN = '2580';

const screenFiles = routeContext.keys().filter((file) => !/_layout|not-found/.test(file));
const toUrl = (file: string) =>
  file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '').replace('[id]', RECORD_ID) || '/';
const signedOutUrls = screenFiles.filter((file) => !file.includes('(shop)')).map(toUrl);
const shopUrls = screenFiles.filter((file) => file.includes('(shop)')).map(toUrl);
const ownerUrls = [...screenFiles.filter((file) => file.includes('(owner)')).map(toUrl), '/payables'];

const reportError = jest.fn();
let device: TestDevice;

async function enterOwnerPin() {
  for (const name of [...OWNER_PIN, 'Confirm PIN']) fireEvent.press(screen.getByLabelText(name));
  await flushQueries();
}

/** A string outside a Text is an error on a phone, although a browser shows it. */
function listStringsOutsideText() {
  const views = screen.root.findAll((element) => String(element.type) === 'View');
  return views.flatMap((view) => view.children).filter((child) => typeof child === 'string');
}

function expectScreenWithoutErrors() {
  expect(listStringsOutsideText()).toEqual([]);
  expect(reportError).not.toHaveBeenCalled();
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
}

beforeEach(async () => {
  jest.useRealTimers();
  device = await createTestDevice({ reportError });
  jest.useFakeTimers();
  axios.defaults.adapter = () => Promise.reject(new AxiosError('Network Error'));
});

test.each(signedOutUrls)('%s renders on a device that is not linked', async (url) => {
  device.runtime.stores.session.setState({ accountSession: { sessionToken: 'token', businessId: null } });

  await renderRoute(device.runtime, url);

  expectScreenWithoutErrors();
});

describe('on a linked device that is offline', () => {
  beforeEach(async () => {
    const id = RECORD_ID;
    device.seed('customer', [buildCustomer({ id, creditLimit: 1_000_00, createdAt: NOW })]);
    device.seed('transaction', [
      buildTransaction({
        id,
        kind: 'credit_sale',
        customerId: id,
        amount: 90_00,
        items: [buildLineItem()],
        occurredAt: NOW,
      }),
    ]);
    device.seed('receipt', [buildReceipt({ id, createdAt: NOW })]);
    device.seed('payable', [buildPayable({ id, dueDate: TODAY })]);
    device.seed('catalogItem', [buildCatalogItem()]);
    device.runtime.stores.session.setState({ deviceToken: DEVICE_LINK.deviceToken });
    await storePinVerifier(device.runtime, { ...OWNER, deviceId: DEVICE_LINK.deviceId }, OWNER_PIN);
    startPinSession(device.runtime, OWNER.id);
  });

  test.each(shopUrls)('%s renders for the owner', async (url) => {
    await renderRoute(device.runtime, url);
    if (url.startsWith('/settings')) await enterOwnerPin();

    expectScreenWithoutErrors();
    expect(screen.queryByLabelText('Confirm PIN')).toBeNull();
  });

  test.each(BUSINESS_TYPES)('Add sale renders over the dashboard of a %s business', async (type) => {
    device.seed('business', [{ ...DEVICE_LINK.business, type }]);

    await renderRoute(device.runtime, '/sales/new');

    expectScreenWithoutErrors();
  });

  test.each(ownerUrls)('%s refuses staff', async (url) => {
    startPinSession(device.runtime, STAFF.id);

    await renderRoute(device.runtime, url);

    expect(screen.getByText('Only the owner can open this')).toBeOnTheScreen();
  });
});
