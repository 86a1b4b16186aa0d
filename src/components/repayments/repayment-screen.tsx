import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Transaction } from '@/domain/records';

import { RepaymentForm } from './repayment-form';
import { RepaymentSaved } from './repayment-saved';

export function RepaymentScreen(): ReactNode {
  const { customerId, isAdvance } = useLocalSearchParams<{ customerId?: string; isAdvance?: string }>();
  const [repayment, setRepayment] = useState<Transaction | null>(null);
  if (repayment !== null) return <RepaymentSaved repayment={repayment} />;
  return (
    <RepaymentForm
      initialCustomerId={customerId || null}
      isAdvance={isAdvance === 'true'}
      onSaved={setRepayment}
    />
  );
}
