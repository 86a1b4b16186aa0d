import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, SPACING, type Tone, TOUCH_TARGET } from '@/constants/theme';

import { IconTile } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface TileButtonProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

/** An icon tile above its label, as in the system's share sheet. */
export function TileButton({ icon, label, tone = 'accent', disabled, onPress }: TileButtonProps): ReactNode {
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
