import type { ReactNode } from 'react';

import { PayableDetailsScreen } from '@/components/payables/payable-details-screen';
import { PayableLoader } from '@/components/payables/payable-loader';

export default function PayableDetailsRoute(): ReactNode {
  return <PayableLoader Screen={PayableDetailsScreen} />;
}
