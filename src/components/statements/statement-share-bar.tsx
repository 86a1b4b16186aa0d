import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentSharing } from '@/components/documents/use-document-sharing';
import { Row } from '@/components/ui/layout';
import { TileButton } from '@/components/ui/tile-button';
import { recordUpdateSent } from '@/db/repositories/reminders';
import { buildSmsUrl, buildWhatsAppUrl } from '@/domain/message-links';
import { type Statement, truncateStatement } from '@/domain/statement';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useShop } from '@/hooks/use-shop';

import { renderStatementPage } from './statement-page';
import { formatStatementSms, formatStatementText } from './statement-text';

interface StatementShareBarProps {
  customerId: string;
  statement: Statement;
  sharing: DocumentSharing;
  /** Shares the image without a tap, the first time that it is true. */
  sharesAutomatically: boolean;
}

export function StatementShareBar({
  customerId,
  statement,
  sharing,
  sharesAutomatically,
}: StatementShareBarProps): ReactNode {
  const { t } = useTranslation('statements');
  const shop = useShop();
  const recordSent = useLocalMutation(recordUpdateSent);
  const { name, phoneE164 } = statement.customer;
  const fileTitle = `${t('title')} ${statement.endDate} ${name}`;
  const text = formatStatementText(shop, truncateStatement(statement));
  const disabled = sharing.pendingFormat !== null;

  async function recordShare(share: Promise<boolean>): Promise<void> {
    if (await share) recordSent(customerId);
  }

  const shareImage = (): Promise<void> => recordShare(sharing.shareImage(fileTitle));
  const hasSharedAutomatically = useRef(false);
  const shareImageOnce = useEffectEvent(() => {
    if (!hasSharedAutomatically.current) void shareImage();
    hasSharedAutomatically.current = true;
  });
  useEffect(() => {
    if (sharesAutomatically) shareImageOnce();
  }, [sharesAutomatically]);

  return (
    <Row role="toolbar" aria-label={t('share.label')} justify="space-around">
      <TileButton icon="image" label={t('share.image')} disabled={disabled} onPress={shareImage} />
      <TileButton
        icon="document-text"
        label={t('share.pdf')}
        disabled={disabled}
        onPress={() => recordShare(sharing.sharePdf(fileTitle, renderStatementPage(shop, statement)))}
      />
      <TileButton
        icon="text"
        label={t('share.text')}
        disabled={disabled}
        onPress={() => recordShare(sharing.shareText(text))}
      />
      {phoneE164 === null ? (
        <TileButton
          icon="call"
          tone="neutral"
          label={t('share.addPhone')}
          onPress={() => router.push(`/customers/${customerId}/edit`)}
        />
      ) : (
        <>
          <TileButton
            icon="logo-whatsapp"
            tone="positive"
            label={t('share.whatsApp')}
            disabled={disabled}
            onPress={() => recordShare(sharing.openLink(buildWhatsAppUrl(phoneE164, text)))}
          />
          <TileButton
            icon="chatbubble"
            tone="positive"
            label={t('share.sms')}
            disabled={disabled}
            onPress={() =>
              recordShare(sharing.openLink(buildSmsUrl(phoneE164, formatStatementSms(shop, statement))))
            }
          />
        </>
      )}
    </Row>
  );
}
