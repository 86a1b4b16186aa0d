import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { useShop } from '@/hooks/use-shop';

/** Links to the settings that a statement shows and that are still empty. */
export function MissingShopDetails(): ReactNode {
  const { t } = useTranslation('statements');
  const { phone, paymentInstructions } = useShop().settings;
  if (phone && paymentInstructions) return null;
  return (
    <RowGroup>
      {!paymentInstructions && (
        <ItemRow
          icon="qr-code"
          title={t('missing.payment')}
          caption={t('missing.caption')}
          onPress={() => router.push('/settings/payee-accounts')}
        />
      )}
      {!phone && (
        <ItemRow
          icon="call"
          title={t('missing.phone')}
          caption={t('missing.caption')}
          onPress={() => router.push('/settings/business')}
        />
      )}
    </RowGroup>
  );
}
