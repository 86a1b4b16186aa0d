import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/page';
import { useRuntime } from '@/hooks/use-runtime';
import { resetOwnerPin } from '@/runtime/account';

import { NewPinPad } from './new-pin-pad';

export function ResetPinScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  return (
    <Page title={t('newPin.title')}>
      <NewPinPad
        title={t('newPin.choose')}
        hint={t('newPin.chooseHint')}
        onChosen={(pin) => resetOwnerPin(runtime, pin)}
      />
    </Page>
  );
}
