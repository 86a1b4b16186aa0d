import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/card';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import type { IconName } from '@/constants/theme';
import { type FirstRunStep, getFirstRunProgress } from '@/db/repositories/first-run';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useDeviceState, useRuntime } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';
import { setPreferences } from '@/runtime/preferences';

const STEPS: { name: FirstRunStep; path: string; icon: IconName }[] = [
  { name: 'payeeAccount', path: '/settings/payee-accounts', icon: 'business' },
  { name: 'firstSale', path: '/sales/new', icon: 'bag-handle' },
  { name: 'firstCustomer', path: '/customers/new', icon: 'person-add' },
  { name: 'firstStaffMember', path: '/settings/staff', icon: 'keypad' },
];

/** Lists the first steps that the owner has yet to take. */
export function FirstRunChecklist(): ReactNode {
  const { t } = useTranslation('dashboard');
  const runtime = useRuntime();
  const { terms } = useShop();
  const isDismissed = useDeviceState((state) => state.isChecklistDismissed);
  const { data: progress } = useLocalQuery(['firstRunProgress'], getFirstRunProgress);
  const openSteps = STEPS.filter((step) => progress?.[step.name] === false);
  if (isDismissed || openSteps.length === 0) return null;

  return (
    <Section
      title={t('checklist.title', { doneCount: STEPS.length - openSteps.length, stepCount: STEPS.length })}
      action={{
        label: t('checklist.hide'),
        onPress: () => setPreferences(runtime, { isChecklistDismissed: true }),
      }}
    >
      <RowGroup>
        {openSteps.map(({ name, path, icon }) => (
          <ItemRow
            key={name}
            icon={icon}
            title={t(`checklist.${name}.title`, terms)}
            caption={t(`checklist.${name}.caption`)}
            onPress={() => router.push(path)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
