import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';

/** The dot that shows a series' colour in a legend. */
export function Swatch({ color }: { color: string }): ReactNode {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: RADIUS.pill } });
