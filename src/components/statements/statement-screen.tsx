import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerLoader } from '@/components/customers/customer-loader';
import { DocumentPaper } from '@/components/documents/document-paper';
import { useDocumentSharing } from '@/components/documents/use-document-sharing';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/query-view';
import { getCustomerStatement } from '@/db/repositories/customer-statements';
import type { Customer } from '@/domain/records';
import { MAX_MESSAGE_LINE_COUNT, type StatementScope, truncateStatement } from '@/domain/statement';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { MissingShopDetails } from './missing-shop-details';
import { ScopeChips } from './scope-chips';
import { StatementBody } from './statement-body';
import { describePeriod } from './statement-labels';
import { StatementShareBar } from './statement-share-bar';

function CustomerStatement({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('statements');
  const { isOwner } = useShop();
  const { share } = useLocalSearchParams<{ share?: string }>();
  const sharing = useDocumentSharing();
  const [scope, setScope] = useState<StatementScope>('recent');
  const [isPaperReady, setIsPaperReady] = useState(false);
  const query = useLocalQuery(['customerStatement', customer.id, scope], (context) =>
    getCustomerStatement(context, customer.id, scope),
  );
  const lineCount = query.data?.lines.length ?? 0;

  // While the query is fetching, the paper shows cached data that can lack the entry that was just saved.
  const footer = query.data && (
    <StatementShareBar
      customerId={customer.id}
      statement={query.data}
      sharing={sharing}
      sharesAutomatically={share === 'image' && isPaperReady && !query.isFetching}
    />
  );

  return (
    <Page title={t('title')} footer={!query.isError && footer}>
      <Column gap="sm">
        {isOwner && <ScopeChips scope={scope} onChange={setScope} />}
        {lineCount > MAX_MESSAGE_LINE_COUNT && (
          <Notice message={t('truncated', { max: MAX_MESSAGE_LINE_COUNT, total: lineCount })} />
        )}
        <QueryView query={query}>
          {(statement) => (
            <DocumentPaper
              ref={sharing.paperRef}
              title={t('title')}
              caption={describePeriod(statement)}
              onReady={() => setIsPaperReady(true)}
            >
              <StatementBody statement={truncateStatement(statement)} />
            </DocumentPaper>
          )}
        </QueryView>
      </Column>
      {isOwner && <MissingShopDetails />}
    </Page>
  );
}

/** With the route parameter `share=image`, the share sheet opens as soon as the statement is drawn. */
export function StatementScreen(): ReactNode {
  return <CustomerLoader>{(account) => <CustomerStatement customer={account} />}</CustomerLoader>;
}
