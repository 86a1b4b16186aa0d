import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AddPayableScreen } from '@/components/payables/add-payable-screen';

export default function AddPayableRoute(): ReactNode {
  return <AddPayableScreen receiptId={useLocalSearchParams<{ receiptId?: string }>().receiptId} />;
}
