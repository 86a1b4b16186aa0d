import { range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { formatCountdown } from '@/domain/countdown';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH, type PinResult } from '@/domain/pin';
import { getErrorMessage } from '@/feedback/error-message';
import { playHaptic } from '@/feedback/haptics';
import { useCountdown } from '@/hooks/use-countdown';
import { createStyles } from '@/hooks/use-theme';

import { PinKeys } from './pin-keys';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 60;

export interface PinPadProps {
  hint: string;
  onSubmit: (pin: string) => Promise<PinResult | { outcome: 'mismatch' }>;
  initialLockoutMs?: number;
  isCompact?: boolean;
}

/** One submission is one attempt, so a PIN is checked only when the arrow key is pressed. */
export function PinPad({ hint, onSubmit, initialLockoutMs = 0, isCompact }: PinPadProps): ReactNode {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const [pin, setPin] = useState('');
  const [isChecking, setIsChecking] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [lockoutMs, startLockout] = useCountdown(() => initialLockoutMs);
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));

  function refusePin(message: string | null): void {
    playHaptic('error');
    shakeOffset.set(
      withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS }))),
    );
    setRefusal(message);
  }

  function addDigit(digit: string): void {
    playHaptic('key');
    setRefusal(null);
    setPin((digits) => (digits + digit).slice(0, MAX_PIN_LENGTH));
  }

  async function submitPin(): Promise<void> {
    setIsChecking(true);
    try {
      const result = await onSubmit(pin);
      if (result.outcome === 'wrong') refusePin(t('pin.wrong', { count: result.remainingAttempts }));
      if (result.outcome === 'needs_connection') refusePin(t('pin.needsConnection'));
      if (result.outcome === 'mismatch') refusePin(t('newPin.mismatch'));
      if (result.outcome === 'locked') {
        refusePin(null);
        startLockout(result.remainingMs);
      }
    } catch (error) {
      refusePin(getErrorMessage(error));
    }
    setPin('');
    setIsChecking(false);
  }

  const error = lockoutMs > 0 ? t('pin.locked', { time: formatCountdown(lockoutMs) }) : refusal;
  return (
    <Column gap="md" align="center">
      <Animated.View
        accessible
        role="img"
        aria-label={t('pin.digitCount', { count: pin.length })}
        style={[styles.dots, shakeStyle]}
      >
        {range(Math.max(MIN_PIN_LENGTH, pin.length)).map((index) => (
          <View
            key={index}
            style={[styles.dot, index < pin.length && styles.filledDot, error !== null && styles.refusedDot]}
          />
        ))}
      </Animated.View>
      <Text
        role={error === null ? undefined : 'alert'}
        aria-live="polite"
        variant="footnote"
        align="center"
        color={error === null ? 'secondary' : 'negative'}
        style={styles.message}
      >
        {error ?? hint}
      </Text>
      <PinKeys
        isCompact={isCompact}
        disabled={isChecking || lockoutMs > 0}
        canSubmit={pin.length >= MIN_PIN_LENGTH}
        onDigit={addDigit}
        onDelete={() => setPin(pin.slice(0, -1))}
        onSubmit={submitPin}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dots: { flexDirection: 'row', gap: SPACING.lg },
  dot: { width: 14, height: 14, borderRadius: RADIUS.pill, borderWidth: 1.5, borderColor: colors.muted },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  refusedDot: { borderColor: colors.negative },
  message: { minHeight: TYPOGRAPHY.footnote.lineHeight + SPACING.sm, fontVariant: ['tabular-nums'] },
}));
