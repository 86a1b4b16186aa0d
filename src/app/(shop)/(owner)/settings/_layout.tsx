import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { SettingsGate } from '@/components/settings/settings-gate';

export default function SettingsLayout(): ReactNode {
  return (
    <SettingsGate>
      <Stack screenOptions={{ headerShown: false }} />
    </SettingsGate>
  );
}
