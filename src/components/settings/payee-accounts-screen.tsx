import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { useShop } from '@/hooks/use-shop';

import { PaymentDetailsSection } from './payment-details-section';
import { SettingsList } from './settings-list';

export function PayeeAccountsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const hasEndings = useShop().settings.payeeAccountEndings.length > 0;
  return (
    <Page title={t('pages.payee-accounts')}>
      {!hasEndings && <Notice tone="warning" message={t('payment.noEndings')} />}
      <SettingsList listName="payeeAccountEndings" />
      <SettingsList listName="payeeNames" />
      <PaymentDetailsSection />
    </Page>
  );
}
