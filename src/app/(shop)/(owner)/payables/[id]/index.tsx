import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PayableDetailsScreen } from '@/components/payables/payable-details-screen';
import { PayableLoader } from '@/components/payables/payable-loader';

export default function PayableDetailsRoute(): ReactNode {
  return <PayableLoader id={useLocalSearchParams<{ id: string }>().id} Screen={PayableDetailsScreen} />;
}
