import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { editPayable } from '@/db/repositories/payables';
import type { PayableSummary } from '@/domain/payables';

import { PayableForm } from './payable-form';

export function EditPayableScreen({ payable }: { payable: PayableSummary }): ReactNode {
  const { t } = useTranslation('payables');
  return (
    <PayableForm
      title={t('form.editTitle')}
      initialFields={payable}
      paidAmount={payable.amount - payable.remainingAmount}
      write={(context, fields) => editPayable(context, payable.id, fields)}
    />
  );
}
