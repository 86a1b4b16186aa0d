import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS, RADIUS, SHADOW, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import type { Option } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  /** For screen readers; not shown. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const widthPercent = 100 / options.length;
  const thumbPosition = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * widthPercent}%` as const, { duration: DURATION_MS.short }),
  }));

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {selectedIndex >= 0 && (
        <Animated.View style={[styles.thumbSlot, { width: `${widthPercent}%` }, thumbPosition]}>
          <View style={styles.thumb} />
        </Animated.View>
      )}
      {options.map((option, index) => {
        const color = index === selectedIndex ? 'accent' : 'secondary';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={index === selectedIndex}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text variant="label" color={color} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.md, backgroundColor: colors.track },
  thumbSlot: { position: 'absolute', top: 0, bottom: 0, padding: SPACING.xs },
  thumb: { flex: 1, borderRadius: RADIUS.sm, backgroundColor: colors.thumb, boxShadow: SHADOW.small },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
}));
