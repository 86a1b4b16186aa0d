import { compact, uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip';

interface CategoryChipsProps {
  categories: string[];
  value: string;
  onChange: (category: string) => void;
}

/** The initial `value` comes first, so that it is in view, even when it is no longer one of `categories`. */
export function CategoryChips({ categories, value, onChange }: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();
  const [initialValue] = useState(value);
  const options = uniq(compact([initialValue, ...categories])).map((category) => ({
    value: category,
    label: category,
  }));
  return <ChipGroup label={t('fields.category')} options={options} value={value} onChange={onChange} />;
}
