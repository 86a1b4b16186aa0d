import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AmountText } from '@/components/ui/amount-text';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Ridge } from '@/components/ui/ridge';
import { Text } from '@/components/ui/text';
import { DURATION_MS, RADIUS, SPACING, type Tone } from '@/constants/theme';
import type { ReceiptDetails } from '@/db/repositories/receipt-details';
import { playHaptic } from '@/feedback/haptics';
import { useShop } from '@/hooks/use-shop';
import { useTheme } from '@/hooks/use-theme';

import { getStatusAppearance } from '../status-appearance';
import { describeStatus } from './describe-status';
import { useProcessingState } from './use-processing-state';

const ICON_SIZE = 56;
const HAPTICS = {
  positive: 'success',
  negative: 'error',
  warning: 'warning',
  accent: 'key',
  neutral: 'key',
} as const;

function useHapticOnChange(tone: Tone): void {
  const previousTone = useRef(tone);
  useEffect(() => {
    if (previousTone.current !== tone) playHaptic(HAPTICS[tone]);
    previousTone.current = tone;
  }, [tone]);
}

export function StatusBanner({ details }: { details: ReceiptDetails }): ReactNode {
  const { t } = useTranslation('receipts');
  const shop = useShop();
  const { colors } = useTheme();
  const { receipt, payableId } = details;
  const { name, icon, tone } = getStatusAppearance(receipt);
  const processingState = useProcessingState(details);
  useHapticOnChange(tone);

  const isAwaitingEntry = name === 'awaitingEntry';
  return (
    <Column
      role="region"
      aria-label={t('sections.status')}
      aria-live="polite"
      gap="xs"
      align="center"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Ridge height="34%" color={tone} layerOpacity={0.05} />
      <View style={styles.icon}>
        {processingState === 'reading' ? (
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        ) : (
          <Animated.View key={name} entering={ZoomIn.duration(DURATION_MS.short)}>
            <Icon name={icon} size={ICON_SIZE} color={tone} />
          </Animated.View>
        )}
      </View>
      <Text role="heading" variant={isAwaitingEntry ? 'title' : 'display'} color={tone} align="center">
        {isAwaitingEntry
          ? t(`awaitingEntry.${payableId === null ? receipt.kind : 'payable'}`)
          : t(`statuses.${name}`)}
      </Text>
      {receipt.extractedAmount !== null && <AmountText variant="title" amount={receipt.extractedAmount} />}
      <Text align="center">
        {processingState === null ? describeStatus(details, shop) : t(`processing.${processingState}`)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.lg, paddingBottom: SPACING.xl, borderRadius: RADIUS.xl, overflow: 'hidden' },
  icon: { height: ICON_SIZE, justifyContent: 'center' },
});
