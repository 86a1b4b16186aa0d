import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING, TOUCH_TARGET, TYPOGRAPHY } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Column, Row } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

/** The label above a control, and the hint or error beneath it. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={useFieldStyles().frame}>
      <Row gap="sm">
        <Text variant="label" color="secondary" grow>
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" color="muted">
            {t('fields.optional')}
          </Text>
        )}
      </Row>
      {children}
      {Boolean(error ?? hint) && (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="footnote"
          color={error ? 'negative' : 'muted'}
        >
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

export const useFieldStyles = createStyles(({ colors }) => ({
  frame: { gap: 6 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: colors.negative, boxShadow: `0 0 0 1px ${colors.negative}` },
  boxWithButton: { paddingRight: 0 },
  // The box shows the focus, so the input needs no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
