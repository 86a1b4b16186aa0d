import type { ReactNode } from 'react';

import { type IconName, RADIUS, SHADOW, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const HEIGHT = 56;

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = HEIGHT + 2 * SPACING.lg;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().button}>
      <Icon name={icon} size={22} color="onAccent" />
      <Text variant="strong" color="onAccent">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
    boxShadow: SHADOW.large,
  },
}));
