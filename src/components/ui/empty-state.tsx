import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type IconName, RADIUS, SHADOW, SPACING, type Tone } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { Column } from './layout';
import { Ridge } from './ridge';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone = 'accent', action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <View style={[styles.art, { backgroundColor: colors[`${tone}Tint`] }]}>
        <View style={[styles.sun, { backgroundColor: colors[tone] }]} />
        <Ridge height="70%" color={tone} layerOpacity={0.14} />
        <View style={styles.iconCard}>
          <Icon name={icon} size={28} color={tone} />
        </View>
      </View>
      <Column gap="xs" style={styles.text}>
        <Text variant="subtitle" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

export function NoResults({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage')}
      action={{ label: t('actions.clear'), variant: 'outline', onPress: onClear }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { paddingVertical: SPACING.xl },
  art: {
    width: 176,
    height: 108,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.xl,
    overflow: 'hidden',
  },
  sun: {
    position: 'absolute',
    top: 16,
    left: 22,
    width: 18,
    height: 18,
    borderRadius: RADIUS.pill,
    opacity: 0.22,
  },
  iconCard: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
    boxShadow: SHADOW.medium,
  },
  text: { maxWidth: 320 },
}));
