import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/choice-sheets';
import { ItemRow } from '@/components/ui/item-row';
import { useDeviceState, useRuntime } from '@/hooks/use-runtime';
import { setPreferences } from '@/runtime/preferences';

const APPEARANCES = [
  { value: 'system', icon: 'phone-portrait' },
  { value: 'light', icon: 'sunny' },
  { value: 'dark', icon: 'moon' },
] as const;

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation('settings');
  const runtime = useRuntime();
  const appearance = useDeviceState((state) => state.appearance);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ItemRow
        icon="contrast"
        tone="neutral"
        title={t('appearance.title')}
        caption={t(`appearance.${appearance}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('appearance.title')}
          options={APPEARANCES.map((option) => ({ ...option, label: t(`appearance.${option.value}`) }))}
          value={appearance}
          onSelect={(value) => setPreferences(runtime, { appearance: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
