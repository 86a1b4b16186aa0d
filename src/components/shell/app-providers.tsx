import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ui/toast-host';
import { BUSINESS_PROFILES } from '@/constants/business-types';
import { createTheme, type Theme } from '@/constants/theme';
import { useDeviceState } from '@/hooks/use-runtime';
import { ThemeContext } from '@/hooks/use-theme';

function useSelectedTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useDeviceState((state) => state.appearance);
  const businessType = useDeviceState((state) => state.shop?.business.type);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const accent = businessType ? BUSINESS_PROFILES[businessType].accent : 'blue';
  return useMemo(() => createTheme(scheme, accent), [scheme, accent]);
}

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const theme = useSelectedTheme();
  const isDark = theme.scheme === 'dark';
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeContext value={theme}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <ThemeProvider
            value={{
              ...navigationTheme,
              colors: { ...navigationTheme.colors, background: theme.colors.page },
            }}
          >
            {children}
          </ThemeProvider>
          <ToastHost />
        </ThemeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
