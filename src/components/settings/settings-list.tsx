import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import type { IconName } from '@/constants/theme';
import { changeSettingsList } from '@/db/repositories/settings-lists';
import {
  type ListChange,
  MAX_LIST_LENGTH,
  MIN_LIST_LENGTHS,
  type SettingsListName,
} from '@/domain/settings-lists';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useShop } from '@/hooks/use-shop';

import { SectionNote } from './section-note';
import { TextSheet } from './text-sheet';
import { createUniqueNameRule } from './unique-name-rule';

const ACCOUNT_ENDING_PATTERN = /^\d{4}$/;

const LIST_ICONS: Record<SettingsListName, IconName> = {
  payeeAccountEndings: 'business',
  payeeNames: 'person',
  saleCategories: 'pricetag',
  expenseCategories: 'pricetag',
};

type ListItemSheetProps = Omit<ListChange, 'nextValue'> & { onClose: () => void };

function ListItemSheet({ listName, previousValue, onClose }: ListItemSheetProps): ReactNode {
  const { t } = useTranslation('settings');
  const otherValues = useShop().settings[listName].filter((value) => value !== previousValue);
  const saveValue = useLocalMutation(
    (context, nextValue: string | null) =>
      changeSettingsList(context, { listName, previousValue, nextValue }),
    onClose,
  );
  const isEnding = listName === 'payeeAccountEndings';
  const rule = createUniqueNameRule(otherValues, t('lists.duplicate'));
  const canRemove = previousValue !== null && otherValues.length >= MIN_LIST_LENGTHS[listName];
  return (
    <TextSheet
      title={t(`lists.${listName}.${previousValue === null ? 'add' : 'edit'}`)}
      label={t(`lists.${listName}.label`)}
      inputMode={isEnding ? 'numeric' : 'text'}
      autoCapitalize="words"
      initialText={previousValue ?? ''}
      rule={isEnding ? rule.matches(ACCOUNT_ENDING_PATTERN, t('lists.payeeAccountEndings.invalid')) : rule}
      onSave={saveValue}
      onRemove={canRemove ? () => saveValue(null) : undefined}
      onClose={onClose}
    />
  );
}

/** One of the lists in the settings record, with a sheet to add, change or remove an item. */
export function SettingsList({ listName }: { listName: SettingsListName }): ReactNode {
  const { t } = useTranslation('settings');
  const values = useShop().settings[listName];
  const [selection, setSelection] = useState<{ previousValue: string | null } | null>(null);
  const isFull = values.length >= MAX_LIST_LENGTH;
  return (
    <Section title={t(`fields.${listName}`)}>
      <RowGroup>
        {values.map((value) => (
          <ItemRow
            key={value}
            icon={LIST_ICONS[listName]}
            tone="neutral"
            title={listName === 'payeeAccountEndings' ? t('captions.endings', { endings: value }) : value}
            trailing={<Icon name="create-outline" color="muted" />}
            onPress={() => setSelection({ previousValue: value })}
          />
        ))}
        {!isFull && (
          <ItemRow
            icon="add"
            title={t(`lists.${listName}.add`)}
            titleColor="accent"
            trailing={null}
            onPress={() => setSelection({ previousValue: null })}
          />
        )}
      </RowGroup>
      <SectionNote
        message={isFull ? t('lists.full', { max: MAX_LIST_LENGTH }) : t(`lists.${listName}.note`)}
      />
      {selection && <ListItemSheet listName={listName} {...selection} onClose={() => setSelection(null)} />}
    </Section>
  );
}
