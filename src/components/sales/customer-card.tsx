import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeBalance } from '@/components/customers/customer-labels';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Avatar } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { Column, Divider, Row } from '@/components/ui/layout';
import { ToggleRow } from '@/components/ui/toggle-row';
import { SPACING } from '@/constants/theme';
import { useShop } from '@/hooks/use-shop';

import type { SaleForm, SaleFormProps } from './use-sale-form';

/** A credit sale always uses an advance first, so only the other methods offer the choice. */
function canUseAdvance({ customer, draft }: SaleForm): boolean {
  return customer !== null && customer.balance < 0 && draft.method !== 'credit';
}

function AdvanceToggle({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation('sales');
  return (
    <ToggleRow
      label={t('customer.useAdvance')}
      value={form.draft.usesAdvance}
      onChange={(usesAdvance) => form.updateDraft({ usesAdvance })}
    />
  );
}

interface CustomerCardProps extends SaleFormProps {
  /** Shown beneath the balance. */
  detail?: string;
  children?: ReactNode;
}

export function CustomerCard({ form, detail, children }: CustomerCardProps): ReactNode {
  const { t } = useTranslation('sales');
  const { terms } = useShop();
  const { customer, draft } = form;
  const openPicker = (): void => form.openSheet({ name: 'customer' });

  if (customer === null) {
    const caption = t(draft.method === 'credit' ? 'customer.required' : 'customer.optional');
    return (
      <Card isFlush>
        <ItemRow
          icon="person-add"
          title={t('customer.choose', terms)}
          caption={caption}
          onPress={openPicker}
        />
      </Card>
    );
  }
  return (
    <Card isFlush>
      <Row>
        <Column grow style={styles.customer}>
          <ItemRow
            leading={<Avatar name={customer.name} />}
            title={customer.name}
            caption={compact([describeBalance(customer.balance), detail]).join('\n')}
            trailing={null}
            onPress={openPicker}
          />
        </Column>
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('customer.remove', { name: customer.name })}
          onPress={() => form.updateDraft({ customerId: null })}
        />
      </Row>
      {children}
      {canUseAdvance(form) && (
        <Column style={styles.advance}>
          <Divider />
          <AdvanceToggle form={form} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  customer: { marginRight: -SPACING.xl },
  advance: { paddingHorizontal: SPACING.lg },
});
