/** States that only a phone has, and that the browser tests therefore cannot reach. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { startPinSession } from '@/runtime/pin-session';
import { buildBankSale, scanReceipt } from '@dev/testing/receipt-fixtures';
import { renderRoute } from '@dev/testing/render-route';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { DEVICE_LINK, OWNER } from '@dev/testing/test-shop';

const mockPermission = { status: 'denied', granted: false, canAskAgain: false };
const mockRequestPermission = jest.fn();
jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [mockPermission, mockRequestPermission, jest.fn()],
}));

let device: TestDevice;

beforeEach(async () => {
  jest.useRealTimers();
  device = await createTestDevice();
  jest.useFakeTimers();
  device.runtime.stores.session.setState({ deviceToken: DEVICE_LINK.deviceToken });
  startPinSession(device.runtime, OWNER.id);
});

test('after "don\'t ask again", Scan receipt offers the settings and the library instead of asking', async () => {
  await renderRoute(device.runtime, '/receipts/scan');

  expect(screen.getByLabelText('Open settings')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo library')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Allow camera')).toBeNull();
  expect(mockRequestPermission).not.toHaveBeenCalled();
});

test('locking the session unmounts the image viewer', async () => {
  device.seed('transaction', [buildBankSale()]);
  const { id, imageId } = scanReceipt(device.owner);
  await device.runtime.services.files.saveImage(imageId, new Uint8Array([1]));
  const listViewers = () => screen.root.findAll(({ props }) => 'uri' in props && 'onClose' in props);
  await renderRoute(device.runtime, `/receipts/${id}`);
  fireEvent.press(screen.getByLabelText('Zoom in on the photo'));
  expect(listViewers()).toHaveLength(1);

  act(() => device.runtime.stores.session.setState({ isLocked: true }));

  expect(listViewers()).toHaveLength(0);
});
