import { compact } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import type { SheetAction } from '@/components/ui/choice-sheets';
import { formatDayTime } from '@/components/ui/date-labels';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/query-view';
import { findReceiptDetails, type ReceiptDetails } from '@/db/repositories/receipt-details';
import { FIELD_NAMES, type FieldName, getField } from '@/domain/receipts/fields';
import type { Receipt } from '@/domain/records';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useMemberName, useShop } from '@/hooks/use-shop';

import { ReceiptImage } from '../receipt-image';
import { ReceiptNotFound } from '../receipt-not-found';
import { Checklist } from './checklist';
import { DuplicateComparison } from './duplicate-comparison';
import { FieldList } from './field-list';
import { LinkedRecords } from './linked-records';
import {
  ACTION_ICONS,
  type ActionName,
  getPrimaryAction,
  listMenuActions,
  listSuggestedActions,
} from './receipt-actions';
import { type OpenSheet, ResultSheet } from './result-sheet';
import { StatusBanner } from './status-banner';
import { useActionHandlers } from './use-action-handlers';
import { useProcessingState } from './use-processing-state';
import { useReceiptMutations } from './use-receipt-mutations';
import { Warnings } from './warnings';

function listShownFieldNames({ extraction, kind }: Receipt): FieldName[] {
  if (extraction === null) return ['amount', 'reference'];
  return kind === 'paper' ? ['amount', 'date', 'time', 'reference', 'payeeName'] : FIELD_NAMES;
}

function VerificationResult({ details }: { details: ReceiptDetails }): ReactNode {
  const { t } = useTranslation(['receipts', 'common']);
  const shop = useShop();
  const { receipt } = details;
  const memberName = useMemberName(receipt.checkedBy);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const mutations = useReceiptMutations(receipt, () => setSheet(null));
  const handlers = useActionHandlers(receipt, mutations, setSheet);
  const processingState = useProcessingState(details);
  const primaryAction = getPrimaryAction(details, shop, processingState);
  const suggestedActions = listSuggestedActions(details, shop, processingState).filter(
    (name) => name !== primaryAction,
  );
  const fields = listShownFieldNames(receipt).map((name) => getField(receipt, name));

  const buildAction = (name: ActionName): SheetAction => ({
    label: t(`actions.${name}`),
    icon: ACTION_ICONS[name],
    onPress: handlers[name],
    isDestructive: name === 'reject',
  });
  const footer = (
    <Row gap="sm">
      {primaryAction === 'done' && (
        <Button {...buildAction('scanNext')} size="large" variant="outline" grow />
      )}
      <Button
        {...buildAction(primaryAction)}
        size="large"
        variant={primaryAction === 'reject' ? 'danger' : 'primary'}
        grow
      />
    </Row>
  );

  return (
    <Page
      title={t('kinds.unknown')}
      caption={compact([formatDayTime(receipt.createdAt, shop.today), memberName]).join(' · ')}
      actions={[
        {
          icon: 'ellipsis-horizontal',
          label: t('common:actions.more'),
          onPress: () => setSheet({ kind: 'menu' }),
        },
      ]}
      footer={footer}
    >
      <StatusBanner details={details} />
      <Warnings details={details} />
      <Checklist receipt={receipt} />
      <DuplicateComparison details={details} />
      {suggestedActions.length > 0 && (
        <RowGroup>
          {suggestedActions.map(buildAction).map(({ label, icon, onPress }) => (
            <ItemRow key={label} title={label} icon={icon} onPress={onPress} />
          ))}
        </RowGroup>
      )}
      <LinkedRecords details={details} onChooseEntry={handlers.link} />
      {details.original === null && (
        <Section title={t('sections.image')}>
          <ReceiptImage receipt={receipt} outlinedFields={fields} />
        </Section>
      )}
      <FieldList
        fields={fields}
        hasExtraction={receipt.extraction !== null}
        onEdit={(name) => setSheet({ kind: 'fields', names: [name] })}
      />
      {sheet && (
        <ResultSheet
          sheet={sheet}
          receipt={receipt}
          menuActions={listMenuActions(details, shop).map(buildAction)}
          mutations={mutations}
          onClose={() => setSheet(null)}
        />
      )}
    </Page>
  );
}

export function ResultScreen(): ReactNode {
  const { t } = useTranslation('receipts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLocalQuery(['receiptDetails', id], (context) => findReceiptDetails(context, id));
  if (query.data) return <VerificationResult details={query.data} />;
  return (
    <Page title={t('kinds.unknown')}>
      <QueryView query={query}>{() => <ReceiptNotFound />}</QueryView>
    </Page>
  );
}
