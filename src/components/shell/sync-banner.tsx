import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { type IconName, SPACING, type Tone } from '@/constants/theme';
import { useDeviceState, useIsOnline } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';

/** An upload that finishes within this time shows no banner, so that screens do not jump after each save. */
const UPLOAD_GRACE_MS = 2500;

function useIsUploadSlow(hasPendingActions: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!hasPendingActions) return;
    const timer = setTimeout(() => setIsSlow(true), UPLOAD_GRACE_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [hasPendingActions]);
  return hasPendingActions && isSlow;
}

function useBannerContent(): { message: string; icon: IconName; tone: Tone } | null {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const pendingCount = useDeviceState((state) => state.pendingCount);
  const rejectedCount = useDeviceState((state) => state.rejectedCount);
  const isUploadSlow = useIsUploadSlow(pendingCount > 0);

  if (!isOnline) {
    const message =
      pendingCount > 0 ? t('banner.offlinePending', { count: pendingCount }) : t('banner.offline');
    return { message, icon: 'cloud-offline', tone: 'warning' };
  }
  if (isUploadSlow)
    return { message: t('banner.pending', { count: pendingCount }), icon: 'cloud-upload', tone: 'accent' };
  if (rejectedCount > 0)
    return {
      message: t('banner.rejected', { count: rejectedCount }),
      icon: 'alert-circle',
      tone: 'negative',
    };
  return null;
}

/** Puts the sync banner above `children`, which it pushes down and never covers. */
export function SyncBannerFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useBannerContent();
  return (
    <Column grow>
      {banner && (
        <Row
          role="status"
          aria-live="polite"
          gap="sm"
          justify="center"
          style={[
            styles.banner,
            { paddingTop: insets.top + SPACING.xs, backgroundColor: colors[`${banner.tone}Tint`] },
          ]}
        >
          <Icon name={banner.icon} size={16} color={banner.tone} />
          <Text variant="label" color={banner.tone} style={styles.message}>
            {banner.message}
          </Text>
        </Row>
      )}
      <SafeAreaInsetsContext value={banner ? { ...insets, top: 0 } : insets}>
        <Column grow>{children}</Column>
      </SafeAreaInsetsContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  message: { flexShrink: 1, paddingVertical: 2 },
});
