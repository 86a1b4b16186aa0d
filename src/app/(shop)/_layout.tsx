import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ShopGate } from '@/components/shell/shop-gate';

export const unstable_settings = { anchor: '(tabs)' };

export default function ShopLayout(): ReactNode {
  return (
    <ShopGate>
      <Stack screenOptions={{ headerShown: false }} />
    </ShopGate>
  );
}
