import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCustomer } from '@/components/customers/customer-labels';
import { CustomerLoader } from '@/components/customers/customer-loader';
import { useDocumentSharing } from '@/components/documents/use-document-sharing';
import { Button, type IconButtonProps } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ContentColumn, Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { TileButton } from '@/components/ui/tile-button';
import type { CustomerAccount } from '@/db/repositories/customer-accounts';
import { type LedgerCursor, listLedgerRows } from '@/db/repositories/ledger';
import { useLocalPages } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { BalanceCard } from './balance-card';
import { LedgerHeadings } from './ledger-columns';
import { LedgerMenu } from './ledger-menu';
import { InitialBalanceRow, LedgerEntryRow } from './ledger-rows';

function EntryButtons({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation('customers');
  const { terms } = useShop();
  return (
    <Row gap="sm" align="stretch">
      <Button
        size="large"
        grow
        variant="warning"
        label={t('ledger.addCreditSale', terms)}
        onPress={() => router.push(`/sales/new?customerId=${customerId}&method=credit`)}
      />
      <Button
        size="large"
        grow
        variant="positive"
        label={t('repayment.title')}
        onPress={() => router.push(`/repayments/new?customerId=${customerId}`)}
      />
    </Row>
  );
}

function Ledger({ account }: { account: CustomerAccount }): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { isOwner } = useShop();
  const { openLink } = useDocumentSharing();
  const { id, phoneE164 } = account;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const query = useLocalPages(['ledger', id], (context, cursor: LedgerCursor | null) =>
    listLedgerRows(context, id, cursor),
  );

  const actions = compact<IconButtonProps | false>([
    phoneE164 !== null && {
      icon: 'call-outline',
      label: t('ledger.call'),
      onPress: () => openLink(`tel:${phoneE164}`),
    },
    { icon: 'ellipsis-vertical', label: t('common:actions.more'), onPress: () => setIsMenuOpen(true) },
  ]);
  const updateButton = (
    <TileButton
      icon="paper-plane"
      label={t('sendUpdate')}
      onPress={() => router.push(`/customers/${id}/statement?share=image`)}
    />
  );

  return (
    <Page
      title={account.name}
      caption={describeCustomer(account)}
      actions={actions}
      footer={<EntryButtons customerId={id} />}
      isScrollable={false}
    >
      <ContentColumn>
        <BalanceCard account={account} action={updateButton} />
        {query.data?.length !== 0 && <LedgerHeadings />}
      </ContentColumn>
      <PagedList
        query={query}
        hasTiles={false}
        empty={
          <EmptyState
            icon="book"
            title={t(isOwner ? 'ledger.emptyTitle' : 'ledger.emptyTitleForStaff')}
            message={t('ledger.emptyMessage')}
          />
        }
        renderItem={(row) =>
          'kind' in row ? <LedgerEntryRow entry={row} /> : <InitialBalanceRow {...row} />
        }
      />
      <LedgerMenu account={account} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Page>
  );
}

export function LedgerScreen(): ReactNode {
  return <CustomerLoader>{(account) => <Ledger account={account} />}</CustomerLoader>;
}
