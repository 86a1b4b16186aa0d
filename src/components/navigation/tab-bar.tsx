import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DURATION_MS, MAX_CONTENT_WIDTH, RADIUS } from '@/constants/theme';
import { useShop } from '@/hooks/use-shop';
import { createStyles } from '@/hooks/use-theme';

import { IsTabRootContext } from './tab-root-context';

const TAB_ICONS = {
  index: 'home',
  receipts: 'receipt',
  customers: 'people',
  payables: 'calendar',
  more: 'grid',
} as const;
const TAB_WIDTH_PERCENT = 25;

type TabName = keyof typeof TAB_ICONS;

function useTabNames(): TabName[] {
  const { profile, member } = useShop();
  return ['index', ...profile.tabs[member.role], 'more'];
}

/** Tells a tab screen whether the bar shows it, and that the bar already clears the bottom inset. */
export function TabScene({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isTabRoot = useTabNames().some((name) => name === routeName);
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <IsTabRootContext value={isTabRoot}>{children}</IsTabRootContext>
    </SafeAreaInsetsContext>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { terms } = useShop();
  const { bottom } = useSafeAreaInsets();
  const tabNames = useTabNames();
  // A tab screen that this business type leaves out of the bar is reached through More.
  const activeName = tabNames.find((name) => name === state.routes[state.index]?.name) ?? 'more';
  const activeIndex = tabNames.indexOf(activeName);
  const markerPosition = useAnimatedStyle(() => ({
    left: withTiming(`${activeIndex * TAB_WIDTH_PERCENT}%` as const, { duration: DURATION_MS.medium }),
  }));

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        <Animated.View style={[styles.markerSlot, markerPosition]}>
          <View style={styles.marker} />
        </Animated.View>
        {tabNames.map((name) => {
          const isActive = name === activeName;
          const color = isActive ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={23}
                color={color}
              />
              <Text variant="caption" color={color} numberOfLines={1}>
                {t(`tabs.${name}`, terms)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  markerSlot: { position: 'absolute', top: 0, width: `${TAB_WIDTH_PERCENT}%`, alignItems: 'center' },
  marker: { width: 32, height: 3, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
