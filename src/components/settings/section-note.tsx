import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

/** An explanation beneath a card, aligned with the section's heading. */
export function SectionNote({ message }: { message: string }): ReactNode {
  return (
    <Text variant="footnote" color="muted" style={styles.note}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xs } });
