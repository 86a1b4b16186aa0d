import { sum } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackedBar } from '@/components/charts/stacked-bar';
import { Card, Section } from '@/components/ui/card';
import { getAgeing } from '@/db/repositories/receivables';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useTheme } from '@/hooks/use-theme';

export function AgeingWidget(): ReactNode {
  const { t } = useTranslation('customers');
  const { colors, chartColors } = useTheme();
  // The light theme's warning colour is too close to its negative colour for adjacent segments.
  const [, amber = colors.warning] = chartColors;
  const { data: ageing } = useLocalQuery(['ageing'], getAgeing);
  if (ageing === undefined || sum(Object.values(ageing)) === 0) return null;
  return (
    <Section
      title={t('ageing.title')}
      action={{ label: t('reminders.title'), onPress: () => router.push('/reminders') }}
    >
      <Card>
        <StackedBar
          segments={[
            { label: t('ageing.notDue'), amount: ageing.notDue, color: colors.accent },
            { label: t('ageing.upTo30Days'), amount: ageing.upTo30Days, color: amber },
            { label: t('ageing.upTo60Days'), amount: ageing.upTo60Days, color: colors.negative },
            { label: t('ageing.over60Days'), amount: ageing.over60Days, color: colors.text },
          ]}
        />
      </Card>
    </Section>
  );
}
