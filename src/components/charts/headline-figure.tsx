import type { ReactNode } from 'react';

import { CountingAmount } from '@/components/ui/amount-text';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

interface HeadlineFigureProps {
  label: string;
  amount: number;
  variant?: 'display' | 'title';
  caption?: string;
}

/** The main amount of a `GradientCard`. */
export function HeadlineFigure({
  label,
  amount,
  variant = 'display',
  caption,
}: HeadlineFigureProps): ReactNode {
  return (
    <Column>
      <Column role="group" aria-label={label}>
        <Text variant="label" color="onAccentMuted">
          {label}
        </Text>
        <CountingAmount amount={amount} variant={variant} color="onAccent" />
      </Column>
      {caption !== undefined && (
        <Text variant="footnote" color="onAccentMuted">
          {caption}
        </Text>
      )}
    </Column>
  );
}
