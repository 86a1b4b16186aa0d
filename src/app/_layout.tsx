import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { AppProviders } from '@/components/shell/app-providers';
import { CrashScreen } from '@/components/shell/crash-screen';
import { useServices, useSessionState } from '@/hooks/use-runtime';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reportError } = useServices();
  useEffect(() => {
    reportError(error);
  }, [error, reportError]);
  return <CrashScreen onRetry={retry} />;
}

export default function RootLayout(): ReactNode {
  const isLinked = useSessionState((state) => state.deviceToken !== null);
  const isLocked = useSessionState((state) => state.isLocked);
  const hasAccountSession = useSessionState((state) => state.accountSession !== null);
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isLinked}>
          <Stack.Screen name="(shop)" />
        </Stack.Protected>
        <Stack.Protected guard={!isLinked}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="sign-up" />
        </Stack.Protected>
        <Stack.Protected guard={isLocked}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={hasAccountSession}>
          <Stack.Screen name="setup" />
          <Stack.Screen name="link-device" />
          <Stack.Screen name="reset-pin" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
