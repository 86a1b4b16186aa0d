import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/ui/amount-text';
import { Button } from '@/components/ui/button';
import { GradientCard, Section } from '@/components/ui/card';
import { formatShortDate } from '@/components/ui/date-labels';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { sumUnconfirmedPayments, UNCONFIRMED_WINDOW_DAYS } from '@/db/repositories/bank-entries';
import { findLastImportTime } from '@/db/repositories/reconciliation';
import { toLocalDate } from '@/domain/dates';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useIsOnline } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';

function UnconfirmedTotal(): ReactNode {
  const { t } = useTranslation('reconciliation');
  const query = useLocalQuery(['unconfirmedPayments'], sumUnconfirmedPayments);
  return (
    <QueryView query={query}>
      {({ amount, entryCount }) => (
        <GradientCard>
          <Column role="group" aria-label={t('start.unconfirmed')}>
            <Text variant="label" color="onAccentMuted">
              {t('start.unconfirmed')}
            </Text>
            <AmountText amount={amount} variant="display" color="onAccent" />
            <Text variant="footnote" color="onAccentMuted">
              {t('start.paymentCount', { count: entryCount, dayCount: UNCONFIRMED_WINDOW_DAYS })}
            </Text>
          </Column>
        </GradientCard>
      )}
    </QueryView>
  );
}

interface StartPageProps {
  isPending: boolean;
  errorMessage: string | undefined;
  onPick: () => void;
}

export function StartPage({ isPending, errorMessage, onPick }: StartPageProps): ReactNode {
  const { t } = useTranslation('reconciliation');
  const { today } = useShop();
  const isOnline = useIsOnline();
  const { data: importedAt } = useLocalQuery(['lastStatementImport'], findLastImportTime);
  return (
    <Page
      title={t('title')}
      caption={
        importedAt ? t('start.lastChecked', { date: formatShortDate(toLocalDate(importedAt), today) }) : null
      }
      footer={
        <>
          {isOnline && errorMessage !== undefined && <Notice tone="negative" message={errorMessage} />}
          {!isOnline && <Notice tone="warning" icon="cloud-offline" message={t('start.offline')} />}
          <Button
            size="large"
            icon="document-attach"
            label={t('start.pick')}
            isBusy={isPending}
            disabled={!isOnline}
            onPress={onPick}
          />
        </>
      }
    >
      <UnconfirmedTotal />
      <Text color="secondary">{t('start.purpose')}</Text>
      <Section title={t('start.steps')}>
        <RowGroup>
          <ItemRow icon="download" title={t('start.downloadTitle')} caption={t('start.downloadCaption')} />
          <ItemRow icon="git-compare" title={t('start.matchTitle')} caption={t('start.matchCaption')} />
        </RowGroup>
      </Section>
    </Page>
  );
}
