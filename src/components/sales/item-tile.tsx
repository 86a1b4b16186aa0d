import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { formatQuantity } from '@/domain/line-items';
import { createStyles } from '@/hooks/use-theme';

interface ItemTileProps {
  name: string;
  priceText: string;
  /** How much of the item the sale has; a tile with more than 0 is highlighted. */
  quantity: number;
  isCompact?: boolean;
  /** Marks a tile that is not on the price list. */
  isDashed?: boolean;
  onPress: () => void;
}

export function ItemTile({
  name,
  priceText,
  quantity,
  isCompact,
  isDashed,
  onPress,
}: ItemTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.tile,
        isCompact ? styles.compactTile : styles.largeTile,
        isDashed && styles.dashedTile,
        quantity > 0 && styles.selectedTile,
      ]}
    >
      <Row gap="xs" align="flex-start">
        <Text variant="label" numberOfLines={isCompact ? 1 : 2} grow>
          {name}
        </Text>
        {quantity > 0 && (
          <View style={styles.quantity}>
            <Text variant="caption" color="onAccent" align="center">
              {formatQuantity(quantity)}
            </Text>
          </View>
        )}
      </Row>
      <Text
        variant={isCompact ? 'caption' : 'footnote'}
        color="secondary"
        numberOfLines={1}
        style={!isCompact && quantity > 0 && styles.priceBesideButton}
      >
        {priceText}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { borderRadius: RADIUS.md, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  compactTile: {
    width: 108,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  largeTile: {
    flexGrow: 1,
    minHeight: 68,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
  dashedTile: { borderStyle: 'dashed', borderColor: colors.accent },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  quantity: {
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
  },
  priceBesideButton: { marginRight: SPACING.xl },
}));
