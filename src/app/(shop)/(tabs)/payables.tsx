import type { ReactNode } from 'react';

import { PayablesScreen } from '@/components/payables/payables-screen';
import { OwnerOnly } from '@/components/shell/owner-only';

export default function PayablesRoute(): ReactNode {
  return (
    <OwnerOnly>
      <PayablesScreen />
    </OwnerOnly>
  );
}
