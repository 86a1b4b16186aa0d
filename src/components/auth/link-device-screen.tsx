import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import type { PinResult } from '@/domain/pin';
import { useRuntime } from '@/hooks/use-runtime';
import { linkThisDevice } from '@/runtime/account';
import { toRefusedPinResult } from '@/runtime/pin-check';

import { PinPad } from './pin-pad';

export function LinkDeviceScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();

  async function submitPin(pin: string): Promise<PinResult> {
    try {
      await linkThisDevice(runtime, pin);
      return { outcome: 'accepted' };
    } catch (error) {
      return toRefusedPinResult(error);
    }
  }

  return (
    <Page title={t('link.title')}>
      <Column gap="xl" justify="center" grow>
        <Text role="heading" variant="headline" align="center">
          {t('link.heading')}
        </Text>
        <PinPad hint={t('link.hint')} onSubmit={submitPin} />
      </Column>
      <Button variant="plain" label={t('link.forgotPin')} onPress={() => router.push('/reset-pin')} />
    </Page>
  );
}
