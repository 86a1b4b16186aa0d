import type { ReactNode } from 'react';
import { ScrollView } from 'react-native-gesture-handler';

import { type IconName, RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Row } from './layout';
import type { Option } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({ label, onPress, icon, isSelected = false, role = 'button' }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. Gesture Handler's ScrollView also does so inside a sheet on Android. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChipGroupProps<Value> {
  /** For screen readers; not shown. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Wraps onto more lines instead of scrolling. */
  wrap?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChipGroupProps<Value>): ReactNode {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrap} style={useStyles().group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return wrap ? chips : <ChipScroller>{chips}</ChipScroller>;
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: 280, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
  group: { columnGap: SPACING.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
