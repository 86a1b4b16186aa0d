import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillStateBadge, BillStatusBadge } from '@/components/customers/bill-status-badge';
import { useDocumentSharing } from '@/components/documents/use-document-sharing';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { EntryLoader } from '@/components/transactions/details/entry-loader';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { findSaleDocument, type SaleDocument } from '@/db/repositories/sale-documents';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { renderBillPage } from './bill-page';
import { buildDocumentContent } from './document-content';
import { SalePaper } from './sale-paper';

/** The status follows later repayments, so it is outside the paper, which shows the time of the sale. */
function CurrentStatus({ document }: { document: SaleDocument }): ReactNode {
  const { t } = useTranslation('sales');
  return (
    <Row role="group" aria-label={t('document.status')} gap="sm" justify="space-between">
      <Text variant="overline" color="muted">
        {t('document.status')}
      </Text>
      {document.amountDue > 0 ? (
        <BillStatusBadge transactionId={document.id} />
      ) : (
        <BillStateBadge state="paid" />
      )}
    </Row>
  );
}

function DocumentView({ document }: { document: SaleDocument }): ReactNode {
  const { t } = useTranslation('sales');
  const shop = useShop();
  const { paperRef, pendingFormat, shareImage, sharePdf } = useDocumentSharing();
  const content = buildDocumentContent(document, shop);
  const isBill = content.kind === 'numberedBill';
  const footer = (
    <Row gap="sm">
      {isBill && (
        <Button
          size="large"
          grow
          variant="outline"
          icon="document-text-outline"
          label={t('document.sharePdf')}
          isBusy={pendingFormat === 'pdf'}
          onPress={() => sharePdf(content.title, renderBillPage(content, shop))}
        />
      )}
      <Button
        size="large"
        grow
        icon="share-social"
        label={t('document.shareImage')}
        isBusy={pendingFormat === 'image'}
        onPress={() => shareImage(content.title)}
      />
    </Row>
  );
  return (
    <Page title={content.title} footer={footer}>
      {isBill && !document.voided && <CurrentStatus document={document} />}
      <SalePaper ref={paperRef} content={content} />
    </Page>
  );
}

function DocumentLoader({ transactionId }: { transactionId: string }): ReactNode {
  const { t } = useTranslation('sales');
  const { saleDocument } = useShop().profile.features;
  const query = useLocalQuery(['saleDocument', transactionId], (context) =>
    findSaleDocument(context, transactionId),
  );
  if (query.data === null) return <NotFoundScreen />;
  if (query.data) return <DocumentView document={query.data} />;
  return (
    <Page title={t(`document.titles.${saleDocument}`)}>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}

export function SaleDocumentScreen(): ReactNode {
  return <EntryLoader>{({ entry }) => <DocumentLoader transactionId={entry.id} />}</EntryLoader>;
}
