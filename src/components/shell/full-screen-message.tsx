import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ContentColumn } from '@/components/ui/layout';
import { createStyles } from '@/hooks/use-theme';

export function FullScreenMessage({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ContentColumn gap="lg" style={styles.content}>
        {children}
      </ContentColumn>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
  content: { maxWidth: 360 },
}));
