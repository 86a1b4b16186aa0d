import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPinPad } from '@/components/auth/member-pin-pad';
import { IconTile } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import { useShop } from '@/hooks/use-shop';

/** Asks for the PIN on each entry, because an owner's session can be left open on a shared device. */
export function SettingsGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('settings');
  const { member } = useShop();
  const [isUnlocked, setIsUnlocked] = useState(false);
  if (isUnlocked) return children;
  return (
    <Page title={t('title')}>
      <Column gap="xl" justify="center" grow>
        <Column gap="md" align="center">
          <IconTile name="shield-checkmark" size={56} />
          <Text role="heading" variant="headline" align="center">
            {t('gate.heading')}
          </Text>
        </Column>
        <MemberPinPad member={member} hint={t('gate.hint')} onAccepted={() => setIsUnlocked(true)} />
      </Column>
    </Page>
  );
}
