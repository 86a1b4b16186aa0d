import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import type { PaymentMethod } from '@/domain/records';

import { METHOD_ICONS } from './entry-appearance';

interface MethodControlProps<Method> {
  methods: readonly Method[];
  value: Method;
  onChange: (method: Method) => void;
}

export function MethodControl<Method extends PaymentMethod>({
  methods,
  value,
  onChange,
}: MethodControlProps<Method>): ReactNode {
  const { t } = useTranslation();
  const getLabel = (method: PaymentMethod): string => t(`methods.${method}`);
  const options = methods.map((method) => ({
    value: method,
    label: getLabel(method),
    icon: METHOD_ICONS[method],
  }));
  return <SegmentedControl label={t('fields.method')} options={options} value={value} onChange={onChange} />;
}
