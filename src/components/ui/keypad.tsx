import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { applyKey, type KeypadKey } from '@/domain/keypad-expression';
import { playHaptic } from '@/feedback/haptics';
import { createStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', '×'],
  ['7', '8', '9', '+'],
  ['.', '0', '00', 'clear'],
];
const FUNCTION_COLUMN_INDEX = 3;
const TALL_WINDOW_HEIGHT = 760;

interface KeypadProps {
  /** What has been typed, such as "3×45+120"; `evaluateExpression` gives its amount. */
  expression: string;
  onChange: (expression: string, key: KeypadKey) => void;
}

/** The amount keypad, which also adds and multiplies. It belongs in a page's footer, above Save. */
export function Keypad({ expression, onChange }: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyLabels: Partial<Record<KeypadKey, string>> = t('keypad', { returnObjects: true });
  const isTallWindow = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const gap = isTallWindow ? 'sm' : 'xs';

  function pressKey(key: KeypadKey): void {
    playHaptic('key');
    onChange(applyKey(expression, key), key);
  }

  return (
    <Column gap={gap}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]} gap={gap}>
          {keys.map((key, columnIndex) => {
            const isFunctionKey = columnIndex === FUNCTION_COLUMN_INDEX;
            return (
              <Touchable
                key={key}
                aria-label={keyLabels[key] ?? key}
                onPress={() => pressKey(key)}
                style={[styles.key, isTallWindow && styles.tallKey, isFunctionKey && styles.functionKey]}
              >
                {key === 'backspace' ? (
                  <Icon name="backspace-outline" size={24} color="accent" />
                ) : (
                  <Text variant="key" color={isFunctionKey ? 'accent' : 'text'}>
                    {key === 'clear' ? t('keypad.clearSymbol') : key}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  key: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.inset,
  },
  tallKey: { height: 54 },
  functionKey: { backgroundColor: colors.accentTint },
}));
