import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/ui/picker-field';
import { useShop } from '@/hooks/use-shop';

import { describeBalance } from './customer-labels';
import { CustomerPickerSheet } from './customer-picker-sheet';
import { useCustomerAccount } from './use-customer-account';

interface CustomerFieldProps {
  value: string | null;
  /** Takes null only when `isOptional` is set. */
  onChange: (customerId: string | null) => void;
  error?: string;
  isOptional?: boolean;
}

export function CustomerField({ value, onChange, error, isOptional }: CustomerFieldProps): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { terms } = useShop();
  const { data: account } = useCustomerAccount(value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('common:terms.customer', terms)}
        placeholder={t('picker.title', terms)}
        valueText={account?.name ?? null}
        hint={account ? describeBalance(account.balance) : undefined}
        error={error}
        isOptional={isOptional}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
      />
      {isOpen && <CustomerPickerSheet onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
