import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { OwnerOnly } from '@/components/shell/owner-only';

export default function OwnerLayout(): ReactNode {
  return (
    <OwnerOnly>
      <Stack screenOptions={{ headerShown: false }} />
    </OwnerOnly>
  );
}
