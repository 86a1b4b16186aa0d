/** States that only a phone has, and that the browser tests therefore cannot reach. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { lockPinSession, startPinSession } from '@/runtime/pin-session';
import { buildBankSale, scanReceipt } from '@dev/testing/receipt-fixtures';
import { renderRoute } from '@dev/testing/render-route';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { DEVICE_LINK, OWNER } from '@dev/testing/test-shop';

const BLOCKED_PERMISSION = { status: 'denied', granted: false, canAskAgain: false };
const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };

let mockPermission = GRANTED_PERMISSION;
const mockRequestPermission = jest.fn();
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [mockPermission, mockRequestPermission, jest.fn()],
}));

let device: TestDevice;

const listCameras = () => screen.root.findAll(({ type }) => String(type) === 'CameraView');

beforeEach(async () => {
  mockPermission = GRANTED_PERMISSION;
  jest.useRealTimers();
  device = await createTestDevice();
  jest.useFakeTimers();
  device.runtime.stores.session.setState({ deviceToken: DEVICE_LINK.deviceToken });
  startPinSession(device.runtime, OWNER.id);
});

test('after "don\'t ask again", Scan receipt offers the settings and the library', async () => {
  mockPermission = BLOCKED_PERMISSION;

  await renderRoute(device.runtime, '/receipts/scan');

  expect(screen.getByLabelText('Open settings')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo library')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Allow camera')).toBeNull();
});

test('a permission reported as blocked is requested once, because the report can be stale', async () => {
  mockPermission = BLOCKED_PERMISSION;

  await renderRoute(device.runtime, '/receipts/scan');

  expect(mockRequestPermission).toHaveBeenCalledTimes(1);
});

test('a granted permission is not requested', async () => {
  await renderRoute(device.runtime, '/receipts/scan');

  expect(mockRequestPermission).not.toHaveBeenCalled();
});

test('locking the session unmounts the camera', async () => {
  await renderRoute(device.runtime, '/receipts/scan');
  expect(listCameras()).toHaveLength(1);

  act(() => lockPinSession(device.runtime));

  expect(listCameras()).toHaveLength(0);
});

test('after an unlock, the shutter is disabled until the camera is ready again', async () => {
  await renderRoute(device.runtime, '/receipts/scan');
  act(() => listCameras()[0]?.props.onCameraReady());
  expect(screen.getByLabelText('Take photo')).toBeEnabled();

  act(() => lockPinSession(device.runtime));
  act(() => startPinSession(device.runtime, OWNER.id));

  expect(screen.getByLabelText('Take photo')).toBeDisabled();
});

test('locking the session unmounts the image viewer', async () => {
  device.seed('transaction', [buildBankSale()]);
  const { id, imageId } = scanReceipt(device.owner);
  await device.runtime.services.files.saveImage(imageId, new Uint8Array([1]));
  const listViewers = () => screen.root.findAll(({ props }) => 'uri' in props && 'onClose' in props);
  await renderRoute(device.runtime, `/receipts/${id}`);
  fireEvent.press(screen.getByLabelText('Zoom in on the photo'));
  expect(listViewers()).toHaveLength(1);

  act(() => lockPinSession(device.runtime));

  expect(listViewers()).toHaveLength(0);
});
