import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { CountingAmount } from './amount-text';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** From Nu 1,000,000.00, an amount needs smaller type to fit half of a 360 dp card. */
export const LONG_AMOUNT = 1_000_000_00;

interface FigureTileProps {
  label: string;
  amount: number;
  color?: ColorName;
  /** For a tile on a `GradientCard`. */
  isOnAccent?: boolean;
  onPress?: () => void;
}

/** A labelled amount. Two of them share a row. */
export function FigureTile({
  label,
  amount,
  color = 'text',
  isOnAccent,
  onPress,
}: FigureTileProps): ReactNode {
  const { colors } = useTheme();
  const style = [styles.tile, { backgroundColor: isOnAccent ? colors.onAccentSurface : colors.inset }];
  const labelColor = isOnAccent ? 'onAccentMuted' : 'secondary';
  const content = (
    <>
      <Row>
        <Text variant="caption" color={labelColor} grow>
          {label}
        </Text>
        {onPress && <Icon name="chevron-forward" size={12} color={labelColor} />}
      </Row>
      <CountingAmount
        amount={amount}
        variant={Math.abs(amount) < LONG_AMOUNT ? 'strong' : 'caption'}
        color={isOnAccent ? 'onAccent' : color}
      />
    </>
  );
  return (
    <View role="group" aria-label={label} style={styles.slot}>
      {onPress ? (
        <Touchable onPress={onPress} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignSelf: 'stretch' },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
  },
});
