import { AppState } from 'react-native';

import { createConnectivityService } from './connectivity';

const mockAddListener = jest.fn();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: unknown) => mockAddListener(listener),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('the network state %s is reported as connected=%s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createConnectivityService().subscribeToNetwork(listener);

  mockAddListener.mock.calls[0][0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

test('only a return to the foreground calls the foreground listener', () => {
  const listener = jest.fn();
  createConnectivityService().subscribeToForeground(listener);
  const emitChange = jest.mocked(AppState.addEventListener).mock.calls[0]?.[1];

  emitChange?.('background');
  emitChange?.('active');

  expect(listener).toHaveBeenCalledTimes(1);
});
