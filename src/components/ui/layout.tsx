import type { ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING, type SpacingName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, grow, wrap, style, ...props }: LayoutProps): ReactNode {
  const alignment = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[alignment, grow && styles.grow, wrap && styles.wrap, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: LayoutProps): ReactNode {
  return <Column align={align} style={[styles.row, style]} {...props} />;
}

/** A centred column with the page's side padding and maximum width. */
export function ContentColumn({ style, ...props }: LayoutProps): ReactNode {
  return <Column style={[styles.content, style]} {...props} />;
}

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  return <View style={[styles.divider, { marginLeft: inset, backgroundColor: useTheme().colors.border }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.lg },
  divider: { height: StyleSheet.hairlineWidth },
});
