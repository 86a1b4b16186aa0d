import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';

import { Column } from '@/components/ui/layout';
import { createTheme } from '@/constants/theme';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useShop } from '@/hooks/use-shop';
import { ThemeContext } from '@/hooks/use-theme';

/** The camera and the crop editor are dark in both colour schemes. */
export function DarkThemeView({ children }: { children: ReactNode }): ReactNode {
  const { accent } = useShop().profile;
  const theme = useMemo(() => createTheme('dark', accent), [accent]);
  const isVisible = useIsScreenVisible();
  return (
    <ThemeContext value={theme}>
      {isVisible && <StatusBar style="light" />}
      <Column grow style={{ backgroundColor: theme.colors.page }}>
        {children}
      </Column>
    </ThemeContext>
  );
}
