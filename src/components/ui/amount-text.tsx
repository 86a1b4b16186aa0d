import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS, type TextVariant } from '@/constants/theme';
import { formatAmount } from '@/domain/money';

import { Text, type TextProps } from './text';

interface AmountTextProps extends Omit<TextProps, 'children'> {
  amount: number;
  /** Shows "+" before a positive amount. */
  isSigned?: boolean;
  isStruck?: boolean;
}

/** The large variants step down for a long amount, so that it fits a 360 dp screen on one line. */
const STEP_DOWNS: Partial<Record<TextVariant, { maxLength: number; next: TextVariant }>> = {
  jumbo: { maxLength: 12, next: 'display' },
  display: { maxLength: 13, next: 'title' },
};

function fitVariant(variant: TextVariant, text: string): TextVariant {
  const stepDown = STEP_DOWNS[variant];
  return stepDown && text.length > stepDown.maxLength ? fitVariant(stepDown.next, text) : variant;
}

export function AmountText({
  amount,
  isSigned,
  isStruck,
  variant = 'strong',
  style,
  ...props
}: AmountTextProps): ReactNode {
  const text = `${isSigned && amount > 0 ? '+' : ''}${formatAmount(amount)}`;
  return (
    <Text
      variant={fitVariant(variant, text)}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.figures, isStruck && styles.struck, style]}
      {...props}
    >
      {text}
    </Text>
  );
}

/** An `AmountText` that counts from its previous amount to a new one. */
export function CountingAmount({ amount, ...props }: AmountTextProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [shownAmount, setShownAmount] = useState(amount);
  const lastShownAmount = useRef(amount);

  useEffect(() => {
    const startAmount = lastShownAmount.current;
    if (isMotionReduced || startAmount === amount) return;
    const startTime = performance.now();
    let frame = requestAnimationFrame(function renderFrame() {
      const progress = Math.min(1, (performance.now() - startTime) / DURATION_MS.long);
      lastShownAmount.current = Math.round(amount - (amount - startAmount) * (1 - progress) ** 3);
      setShownAmount(lastShownAmount.current);
      if (progress < 1) frame = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frame);
  }, [amount, isMotionReduced]);

  return <AmountText amount={isMotionReduced ? amount : shownAmount} {...props} />;
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
