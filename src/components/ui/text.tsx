import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

const TIBETAN_SCRIPT_PATTERN = /[\u0F00-\u0FFF]/;
/** Dzongkha stacks letters above and below the line, which Inter's line heights would clip. */
const TIBETAN_LINE_HEIGHT_RATIO = 2;

/** Makes the spaces in "Nu 750.00" and "9:28 pm" non-breaking. */
function preventUnitBreaks(text: string): string {
  return text.replace(/\bNu (?=\d)/g, 'Nu\u00A0').replace(/(:\d\d) (?=[ap]m\b)/g, '$1\u00A0');
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  grow,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const hasTibetanScript = typeof children === 'string' && TIBETAN_SCRIPT_PATTERN.test(children);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        hasTibetanScript && {
          lineHeight: TYPOGRAPHY[variant].fontSize * TIBETAN_LINE_HEIGHT_RATIO,
          letterSpacing: 0,
        },
        grow && styles.grow,
        style,
      ]}
    >
      {typeof children === 'string' && props.numberOfLines !== 1 ? preventUnitBreaks(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, grow: { flex: 1 } });
