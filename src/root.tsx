import Ionicons from '@expo/vector-icons/Ionicons';
import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

import { CrashScreen } from '@/components/shell/crash-screen';
import { FONT_FILES } from '@/constants/fonts';
import { createQueryClient } from '@/hooks/query-client';
import { RuntimeContext } from '@/hooks/use-runtime';
import type { PlatformServices } from '@/platform/services';
import { resumeDeviceLink } from '@/runtime/device-link';
import { lockPinSession } from '@/runtime/pin-session';
import { createRuntime, type Runtime } from '@/runtime/runtime';

interface StartedApp {
  runtime: Runtime;
  services: PlatformServices;
  queryClient: QueryClient;
}

async function startApp(services: PlatformServices): Promise<StartedApp> {
  const [runtime] = await Promise.all([
    createRuntime(services),
    loadAsync({ ...FONT_FILES, ...Ionicons.font }),
  ]);
  await resumeDeviceLink(runtime);
  return { runtime, services, queryClient: createQueryClient(runtime) };
}

/** Returns the app's root component, running on the `services` that an entry point hands in. */
export function createRootComponent(services: PlatformServices): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  // Android mounts the root again when it recreates the activity, and a second runtime would sync alongside the first.
  let startup: Promise<StartedApp> | undefined;

  return function Root(): ReactNode {
    const [app, setApp] = useState<StartedApp | 'starting' | 'failed'>('starting');

    useEffect(() => {
      if (app !== 'starting') return SplashScreen.hide();
      startup ??= startApp(services);
      startup.then(setApp, (error: unknown) => {
        startup = undefined;
        services.reportError(error);
        setApp('failed');
      });
    }, [app]);

    useEffect(() => {
      if (typeof app === 'object') return () => lockPinSession(app.runtime);
    }, [app]);

    if (app === 'starting') return null;
    if (app === 'failed') return <CrashScreen onRetry={() => setApp('starting')} />;
    return (
      <RuntimeContext value={app}>
        <QueryClientProvider client={app.queryClient}>
          <ExpoRoot context={require.context('./app')} />
        </QueryClientProvider>
      </RuntimeContext>
    );
  };
}
