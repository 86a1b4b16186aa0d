import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/page';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { SettingsListName } from '@/domain/settings-lists';

import { SettingsList } from './settings-list';

const LIST_NAMES = ['saleCategories', 'expenseCategories'] as const;

export function CategoriesScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const [listName, setListName] = useState<SettingsListName>('saleCategories');
  return (
    <Page title={t('pages.categories')}>
      <SegmentedControl
        label={t('pages.categories')}
        options={LIST_NAMES.map((value) => ({ value, label: t(`lists.${value}.tab`) }))}
        value={listName}
        onChange={setListName}
      />
      <SettingsList listName={listName} />
    </Page>
  );
}
