import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type IconName, SPACING, type Tone, TOUCH_TARGET } from '@/constants/theme';

interface ShareButtonProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

/** An icon tile above its label, as in the system's share sheet. */
export function ShareButton({
  icon,
  label,
  tone = 'accent',
  disabled,
  onPress,
}: ShareButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <IconTile name={icon} tone={tone} size={40} />
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: TOUCH_TARGET, alignItems: 'center', gap: SPACING.xs },
});
