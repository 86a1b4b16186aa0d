import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Avatar } from '@/components/ui/icon';
import { Column, ContentColumn, Row } from '@/components/ui/layout';
import { Logo } from '@/components/ui/logo';
import { Ridge } from '@/components/ui/ridge';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { Shop } from '@/db/repositories/shop';
import { useBackButton } from '@/hooks/use-back-button';
import { useRuntime } from '@/hooks/use-runtime';
import { createStyles } from '@/hooks/use-theme';
import { startPinSession } from '@/runtime/pin-session';

import { MemberGrid } from './member-grid';
import { MemberPinPad } from './member-pin-pad';

export function LockScreen({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const runtime = useRuntime();
  const members = shop.members.filter((member) => member.active);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const member = members.length === 1 ? members[0] : members.find(({ id }) => id === selectedId);

  // Without this, the back button would act on the screens beneath the lock.
  const handleBack = selectedId === null ? BackHandler.exitApp : () => setSelectedId(null);
  useBackButton(useIsFocused() ? handleBack : undefined);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('lock.title')}
      style={[StyleSheet.absoluteFill, styles.screen]}
    >
      <Ridge height="22%" color="accent" layerOpacity={0.04} />
      <ScrollView
        contentContainerStyle={[
          styles.scrollContent,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <ContentColumn gap="lg" justify="space-between" style={styles.content}>
          <Row gap="sm" justify="center">
            <Logo size={30} color="accent" />
            <Text role="heading" variant="subtitle" numberOfLines={2} style={styles.shopName}>
              {shop.business.name}
            </Text>
          </Row>
          <Column gap="xl">
            <Column gap="sm" align="center">
              {member && <Avatar name={member.name} size={56} />}
              <Text variant="headline" align="center" numberOfLines={2}>
                {member?.name ?? t('lock.chooseMember')}
              </Text>
            </Column>
            {member ? (
              <MemberPinPad
                key={member.id}
                member={member}
                hint={t('pin.enter')}
                onAccepted={() => startPinSession(runtime, member.id)}
              />
            ) : (
              <MemberGrid members={members} onSelect={setSelectedId} />
            )}
          </Column>
          <Row gap="sm" justify="center" wrap>
            {selectedId !== null && (
              <Button variant="outline" label={t('lock.switchMember')} onPress={() => setSelectedId(null)} />
            )}
            <Button variant="outline" label={t('lock.ownerSignIn')} onPress={() => router.push('/sign-in')} />
          </Row>
        </ContentColumn>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.page },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingVertical: SPACING.lg },
  shopName: { flexShrink: 1 },
}));
