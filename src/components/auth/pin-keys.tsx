import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const TALL_WINDOW_HEIGHT = 760;

interface PinKeysProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
  canSubmit: boolean;
  disabled: boolean;
  isCompact?: boolean;
}

export function PinKeys({
  onDigit,
  onDelete,
  onSubmit,
  canSubmit,
  disabled,
  isCompact,
}: PinKeysProps): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const isLarge = useWindowDimensions().height >= TALL_WINDOW_HEIGHT && !isCompact;
  const keyStyle = [styles.key, isLarge && styles.largeKey];

  const renderDigit = (digit: string): ReactNode => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={disabled}
      pressedScale={0.92}
      onPress={() => onDigit(digit)}
      style={[keyStyle, styles.digitKey]}
    >
      <Text variant="key">{digit}</Text>
    </Touchable>
  );

  return (
    <Column gap={isLarge ? 'md' : 'sm'} align="center">
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits[0]} gap="xl">
          {digits.map(renderDigit)}
        </Row>
      ))}
      <Row gap="xl">
        <Touchable
          aria-label={t('common:keypad.backspace')}
          disabled={disabled}
          onPress={onDelete}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
        {renderDigit('0')}
        <Touchable
          aria-label={t('pin.submit')}
          disabled={disabled || !canSubmit}
          onPress={onSubmit}
          style={[keyStyle, styles.submitKey]}
        >
          <Icon name="arrow-forward" size={26} color="onAccent" />
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  key: { width: 62, height: 62, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  largeKey: { width: 76, height: 76 },
  digitKey: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.strongBorder },
  submitKey: { backgroundColor: colors.accentFill },
}));
