import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 180, dampingRatio: 0.9 };

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'onLongPress'> {
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
}

/** The base of everything that can be tapped: it shrinks and dims while pressed. */
export function Touchable({
  style,
  pressedScale = 0.96,
  disabled,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? 0.45 : 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
