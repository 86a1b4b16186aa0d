import { type ReactNode, type RefObject, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { Ridge } from '@/components/ui/ridge';
import { Text } from '@/components/ui/text';
import { createTheme, RADIUS, SHADOW, SPACING } from '@/constants/theme';
import { useShop } from '@/hooks/use-shop';
import { ThemeContext, useTheme } from '@/hooks/use-theme';

import { formatShopContact, hasPaymentDetails } from './shop-details';

const QR_SIZE = 168;

interface DocumentPaperProps {
  /** The `paperRef` of `useDocumentSharing`. */
  ref: RefObject<View | null>;
  /** Such as "Statement" or "Bill A-12". */
  title: string;
  /** The date or period. */
  caption: string;
  showsPaymentDetails?: boolean;
  /** Called when the paper is laid out and its QR image has loaded, and so can be captured. */
  onReady?: () => void;
  children: ReactNode;
}

function ShopHeader({ title, caption }: Pick<DocumentPaperProps, 'title' | 'caption'>): ReactNode {
  const { business, settings } = useShop();
  const contact = formatShopContact(settings);
  return (
    <Column gap="md" style={[styles.section, { backgroundColor: useTheme().colors.accentFill }]}>
      <Ridge height="70%" color="text" />
      <Column>
        <Text variant="headline" color="onAccent">
          {business.name}
        </Text>
        {contact !== '' && (
          <Text variant="footnote" color="onAccent">
            {contact}
          </Text>
        )}
      </Column>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="overline" color="onAccent">
          {title}
        </Text>
        <Text variant="caption" color="onAccent">
          {caption}
        </Text>
      </Row>
    </Column>
  );
}

function PaymentDetails({ onQrLoadEnd }: { onQrLoadEnd: () => void }): ReactNode {
  const { t } = useTranslation('statements');
  const { paymentInstructions, paymentQrImage } = useShop().settings;
  return (
    <Column gap="sm" style={[styles.section, { backgroundColor: useTheme().colors.inset }]}>
      <Text variant="overline" color="secondary">
        {t('document.howToPay')}
      </Text>
      {Boolean(paymentInstructions) && <Text>{paymentInstructions}</Text>}
      {paymentQrImage !== null && (
        <Image
          accessible
          accessibilityLabel={t('document.qrCode')}
          source={{ uri: paymentQrImage }}
          resizeMode="contain"
          fadeDuration={0}
          onLoadEnd={onQrLoadEnd}
          style={styles.qrImage}
        />
      )}
    </Column>
  );
}

/** A document for a customer, between the shop's header and how to pay. Its content always gets the light theme. */
export function DocumentPaper({
  ref,
  showsPaymentDetails = true,
  onReady,
  children,
  ...header
}: DocumentPaperProps): ReactNode {
  const { profile, settings } = useShop();
  const theme = useMemo(() => createTheme('light', profile.accent), [profile.accent]);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isQrLoaded, setIsQrLoaded] = useState(false);
  const isReady = isLaidOut && (isQrLoaded || !showsPaymentDetails || settings.paymentQrImage === null);
  const notifyReady = useEffectEvent(() => onReady?.());

  useEffect(() => {
    if (isReady) notifyReady();
  }, [isReady]);

  // The rounded frame is outside the captured view, because chat apps show transparent corners as black.
  return (
    <ThemeContext value={theme}>
      <View role="article" aria-label={header.title} style={styles.frame}>
        <View
          ref={ref}
          collapsable={false}
          onLayout={() => setIsLaidOut(true)}
          style={{ backgroundColor: theme.colors.card }}
        >
          <ShopHeader {...header} />
          <Column gap="md" style={styles.section}>
            {children}
          </Column>
          {showsPaymentDetails && hasPaymentDetails(settings) && (
            <PaymentDetails onQrLoadEnd={() => setIsQrLoaded(true)} />
          )}
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.lg, overflow: 'hidden', boxShadow: SHADOW.medium },
  section: { padding: SPACING.lg },
  qrImage: { width: QR_SIZE, height: QR_SIZE, alignSelf: 'center' },
});
