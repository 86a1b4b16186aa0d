import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { IconName, Tone } from '@/constants/theme';

export interface StatusSummary {
  icon: IconName;
  tone: Tone;
  title: string;
}

interface StatusCardProps extends StatusSummary {
  /** For screen readers; not shown. */
  label: string;
  caption: string;
  children?: ReactNode;
}

export function StatusCard({ label, icon, tone, title, caption, children }: StatusCardProps): ReactNode {
  return (
    <Card gap="lg">
      <Row role="group" aria-label={label} aria-live="polite" gap="md">
        <IconTile name={icon} tone={tone} size={52} />
        <Column grow>
          <Text variant="subtitle">{title}</Text>
          <Text variant="footnote" color="muted">
            {caption}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
