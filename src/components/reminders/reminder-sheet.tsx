import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentSharing } from '@/components/documents/use-document-sharing';
import { RowGroup } from '@/components/ui/item-row';
import { Column, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TileButton } from '@/components/ui/tile-button';
import { RADIUS, SPACING } from '@/constants/theme';
import { recordReminderSent, type Reminder } from '@/db/repositories/reminders';
import { buildSmsUrl, buildWhatsAppUrl } from '@/domain/message-links';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useShop } from '@/hooks/use-shop';
import { createStyles } from '@/hooks/use-theme';

import { formatReminderMessage } from './reminder-labels';
import { ReminderRow } from './reminder-row';

interface ReminderSheetProps {
  reminder: Reminder;
  /** Called after the reminder is sent or skipped. */
  onNext: () => void;
  onClose: () => void;
}

export function ReminderSheet({ reminder, onNext, onClose }: ReminderSheetProps): ReactNode {
  const { t } = useTranslation(['customers', 'statements']);
  const styles = useStyles();
  const { openLink, shareText } = useDocumentSharing();
  const recordSent = useLocalMutation(recordReminderSent, onNext);
  const message = formatReminderMessage(useShop(), reminder);
  const { phoneE164 } = reminder;

  async function recordShare(share: Promise<boolean>): Promise<void> {
    if (await share) recordSent(reminder.id);
  }

  return (
    <Sheet title={t('reminders.sheetTitle')} onClose={onClose}>
      <RowGroup>
        <ReminderRow reminder={reminder} />
      </RowGroup>
      <Column style={styles.message}>
        <Text variant="footnote">{message}</Text>
      </Column>
      <Row justify="space-around">
        {phoneE164 !== null && (
          <>
            <TileButton
              icon="logo-whatsapp"
              tone="positive"
              label={t('statements:share.whatsApp')}
              onPress={() => recordShare(openLink(buildWhatsAppUrl(phoneE164, message)))}
            />
            <TileButton
              icon="chatbubble"
              tone="positive"
              label={t('statements:share.sms')}
              onPress={() => recordShare(openLink(buildSmsUrl(phoneE164, message)))}
            />
          </>
        )}
        <TileButton
          icon="share-social"
          label={t('statements:share.label')}
          onPress={() => recordShare(shareText(message))}
        />
        <TileButton icon="play-skip-forward" tone="neutral" label={t('reminders.skip')} onPress={onNext} />
      </Row>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  message: { padding: SPACING.md, borderRadius: RADIUS.lg, backgroundColor: colors.inset },
}));
