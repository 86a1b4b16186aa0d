import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BankConfirmationCard } from '@/components/reconciliation/bank-confirmation-card';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import type { EntryDetails } from '@/db/repositories/entry-details';
import type { ReviewItem } from '@/domain/records';
import { useMemberName, useShop } from '@/hooks/use-shop';

import { OwnerActions, StaffActions } from './entry-actions';
import { EntryFacts } from './entry-facts';
import { EntryHeadline } from './entry-headline';
import { EntryHistory } from './entry-history';
import { EntryItems } from './entry-items';
import { EntryLinks } from './entry-links';
import { EntryLoader } from './entry-loader';
import { SplitParts } from './split-parts';

function ReportNotice({ report }: { report: ReviewItem }): ReactNode {
  const { t } = useTranslation('transactions');
  const { isOwner } = useShop();
  const values = { name: useMemberName(report.createdBy), note: report.note };
  return (
    <Notice tone="warning" icon="flag" message={t(isOwner ? 'report.byMember' : 'report.open', values)} />
  );
}

function EntryDetailsPage({ details }: { details: EntryDetails }): ReactNode {
  const { t } = useTranslation(['transactions', 'common']);
  const { isOwner, terms } = useShop();
  const { entry, firstPart, parts } = details;
  const actions = isOwner ? <OwnerActions details={details} /> : <StaffActions entryId={entry.id} />;
  return (
    <Page
      title={t(`common:kinds.${entry.kind}`, terms)}
      caption={firstPart.billNumber}
      footer={!entry.voided && actions}
    >
      <EntryHeadline entry={entry} />
      {entry.voided && (
        <Notice tone="neutral" icon="ban" message={t('void.notice', { reason: entry.voidReason })} />
      )}
      {entry.syncState === 'conflict' && <Notice tone="negative" message={t('details.conflict')} />}
      {details.openReports.map((report) => (
        <ReportNotice key={report.id} report={report} />
      ))}
      <EntryLinks details={details} />
      <BankConfirmationCard transactionId={entry.id} />
      {firstPart.items.length > 0 && <EntryItems details={details} />}
      {parts.length > 1 && <SplitParts details={details} />}
      <EntryFacts details={details} />
      {isOwner && <EntryHistory details={details} />}
    </Page>
  );
}

export function EntryDetailsScreen(): ReactNode {
  return <EntryLoader>{(details) => <EntryDetailsPage details={details} />}</EntryLoader>;
}
