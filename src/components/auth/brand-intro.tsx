import type { ReactNode } from 'react';

import { GradientCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';

export function BrandIntro({ message }: { message: string }): ReactNode {
  return (
    <GradientCard>
      <Row gap="lg">
        <Logo size={56} />
        <Text color="onAccent" grow>
          {message}
        </Text>
      </Row>
    </GradientCard>
  );
}
