import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, type IconName, RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'outline'
  | 'plain'
  | 'positive'
  | 'warning'
  | 'danger'
  | 'inverse'
  | 'plainInverse';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onAccent', background: 'accentFill' },
  secondary: { content: 'accent', background: 'accentTint' },
  outline: { content: 'text', background: 'card', border: 'strongBorder' },
  plain: { content: 'accent' },
  positive: { content: 'positive', background: 'positiveTint' },
  warning: { content: 'warning', background: 'warningTint' },
  danger: { content: 'negative', background: 'negativeTint' },
  inverse: { content: 'accentFill', background: 'onAccent' },
  plainInverse: { content: 'onAccent' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: 'medium' | 'large';
  /** Shares the width of a row with its siblings. */
  grow?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  grow,
  isBusy,
  disabled,
}: ButtonProps): ReactNode {
  const { colors, gradients } = useTheme();
  const { content, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        grow && styles.grow,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={gradients.button}
          start={[0, 0]}
          end={[1, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row gap="sm" justify="center">
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[content]} />
        ) : (
          icon && <Icon name={icon} color={content} />
        )}
        <Text variant="strong" color={content} align="center" style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  background,
  disabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      pressedScale={0.9}
      style={[styles.iconButton, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  medium: { minHeight: TOUCH_TARGET },
  large: { minHeight: 56 },
  grow: { flex: 1, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
