import { fireEvent, screen } from '@testing-library/react-native';

import { startPinSession } from '@/runtime/pin-session';
import { buildReviewItem } from '@dev/factories';
import { flushQueries, renderRoute } from '@dev/testing/render-route';
import { createTestDevice } from '@dev/testing/test-device';
import { DEVICE_LINK, OWNER } from '@dev/testing/test-shop';

test('a double tap that reaches two cards decides only the first', async () => {
  const { runtime, seed } = await createTestDevice();
  jest.useFakeTimers();
  seed('reviewItem', [buildReviewItem(), buildReviewItem()]);
  runtime.stores.session.setState({ deviceToken: DEVICE_LINK.deviceToken });
  startPinSession(runtime, OWNER.id);
  await renderRoute(runtime, '/review');

  for (const button of screen.getAllByLabelText('Mark as done')) fireEvent.press(button);
  await flushQueries();

  expect(screen.getByText('1 thing to decide')).toBeOnTheScreen();
});
