import type { ReactNode } from 'react';

import { EditPayableScreen } from '@/components/payables/edit-payable-screen';
import { PayableLoader } from '@/components/payables/payable-loader';

export default function EditPayableRoute(): ReactNode {
  return <PayableLoader Screen={EditPayableScreen} />;
}
