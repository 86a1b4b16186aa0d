import path from 'node:path';

import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { createQueryClient } from '@/hooks/query-client';
import { RuntimeContext } from '@/hooks/use-runtime';
import type { InterfaceServices } from '@/platform/services';
import type { Runtime } from '@/runtime/runtime';

/** A screen can load in stages, each of which starts its queries only after the previous one has rendered. */
const LOADING_STAGE_COUNT = 4;
const STAGE_DURATION_MS = 20;

export const routeContext = getMockContext(path.join(__dirname, '../../src/app'));

const INTERFACE_SERVICES: InterfaceServices = {
  pickers: { pickImages: jest.fn(), pickDocument: jest.fn(), pickContact: jest.fn() },
  sharing: {
    shareText: jest.fn(),
    shareFile: jest.fn(),
    openUrl: jest.fn(),
    openAppSettings: jest.fn(),
    renderPdf: jest.fn(),
    captureView: jest.fn(),
  },
  DatePicker: () => null,
  ImageViewer: () => null,
  SheetTextInput: TextInput,
};

export async function flushQueries(): Promise<void> {
  for (let stage = 0; stage < LOADING_STAGE_COUNT; stage += 1)
    await act(() => jest.advanceTimersByTimeAsync(STAGE_DURATION_MS));
}

/** Renders the app on a deep link. The test must use fake timers. */
export async function renderRoute(runtime: Runtime, url: string): Promise<void> {
  render(
    <RuntimeContext value={{ runtime, services: { ...runtime.services, ...INTERFACE_SERVICES } }}>
      <QueryClientProvider client={createQueryClient(runtime)}>
        <ExpoRoot context={routeContext} location={url} />
      </QueryClientProvider>
    </RuntimeContext>,
  );
  await flushQueries();
}
