import { LinearGradient } from 'expo-linear-gradient';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, ContentColumn, Row } from '@/components/ui/layout';
import { Logo } from '@/components/ui/logo';
import { Notice } from '@/components/ui/notice';
import { Ridge } from '@/components/ui/ridge';
import { Text } from '@/components/ui/text';
import { BRAND_GRADIENT, RADIUS, SPACING } from '@/constants/theme';
import { useDeviceState, useSessionState } from '@/hooks/use-runtime';
import { createStyles } from '@/hooks/use-theme';

const FEATURES = [
  { key: 'books', icon: 'flash' },
  { key: 'receipts', icon: 'shield-checkmark' },
  { key: 'credit', icon: 'people' },
] as const;

function SignOutNotice(): ReactNode {
  const { t } = useTranslation('auth');
  const reason = useSessionState((state) => state.signOutReason);
  const businessName = useDeviceState((state) => state.shop?.business.name);
  const unsyncedCount = useDeviceState((state) => state.pendingCount + state.rejectedCount);
  if (unsyncedCount > 0)
    return (
      <Notice tone="warning" message={t('signedOut.pending', { count: unsyncedCount, name: businessName })} />
    );
  return reason !== null && reason !== 'requested' && <Notice message={t(`signedOut.${reason}`)} />;
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LinearGradient colors={BRAND_GRADIENT} style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Ridge height="30%" />
      <ScrollView
        contentContainerStyle={[
          styles.scrollContent,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <ContentColumn gap="xl" style={styles.content}>
          <Column gap="xxl" justify="center" align="center" style={styles.scrollContent}>
            <Column align="center">
              <Logo size={88} />
              <Text role="heading" variant="jumbo" color="onAccent">
                {t('common:appName')}
              </Text>
              <Text color="onAccentMuted">{t('welcome.tagline')}</Text>
            </Column>
            <Column gap="lg" style={styles.features}>
              {FEATURES.map(({ key, icon }) => (
                <Row key={key} gap="md">
                  <View style={styles.featureIcon}>
                    <Icon name={icon} color="onAccent" />
                  </View>
                  <Column grow>
                    <Text variant="strong" color="onAccent">
                      {t(`welcome.${key}.title`)}
                    </Text>
                    <Text variant="footnote" color="onAccentMuted">
                      {t(`welcome.${key}.detail`)}
                    </Text>
                  </Column>
                </Row>
              ))}
            </Column>
          </Column>
          <Column gap="sm">
            <SignOutNotice />
            <Button
              variant="inverse"
              size="large"
              label={t('welcome.signUp')}
              onPress={() => router.push('/sign-up')}
            />
            <Button
              variant="plainInverse"
              label={t('welcome.signIn')}
              onPress={() => router.push('/sign-in')}
            />
          </Column>
        </ContentColumn>
      </ScrollView>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, maxWidth: 440, paddingVertical: SPACING.lg, paddingHorizontal: SPACING.xl },
  features: { width: '100%', maxWidth: 304 },
  featureIcon: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.onAccentSurface },
}));
