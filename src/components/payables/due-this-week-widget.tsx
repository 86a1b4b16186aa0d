import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { sumDueThisWeek } from '@/db/repositories/payable-lists';
import { useLocalQuery } from '@/hooks/use-local-query';

export function DueThisWeekWidget(): ReactNode {
  const { t } = useTranslation('payables');
  const query = useLocalQuery(['dueThisWeek'], sumDueThisWeek);
  return (
    <Section title={t('widgets.dueThisWeek')}>
      <QueryView query={query}>
        {({ dueIn, dueOut }) => (
          <Card>
            <Row gap="sm">
              <FigureTile
                label={t('widgets.dueIn')}
                amount={dueIn}
                color="positive"
                onPress={() => router.push('/customers')}
              />
              <FigureTile
                label={t('widgets.dueOut')}
                amount={dueOut}
                color="negative"
                onPress={() => router.push('/payables')}
              />
            </Row>
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
