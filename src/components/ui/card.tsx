import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SHADOW, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { Column, type LayoutProps, Row } from './layout';
import { Ridge } from './ridge';
import { Text } from './text';
import { Touchable } from './touchable';

interface CardProps extends LayoutProps {
  /** Drops the padding, for content that runs from edge to edge. */
  isFlush?: boolean;
}

export function Card({ isFlush, gap = isFlush ? 'none' : 'md', style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <Column gap={gap} style={[styles.card, !isFlush && styles.padded, style]} {...props} />;
}

/** The accent gradient with the ridge. Text on it takes the `onAccent` colours. */
export function GradientCard({ children }: { children: ReactNode }): ReactNode {
  const { gradients } = useTheme();
  return (
    <LinearGradient colors={gradients.hero} start={[0, 0]} end={[1, 1]} style={useStyles().gradientCard}>
      <Ridge height="62%" />
      {children}
    </LinearGradient>
  );
}

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" role="region" aria-label={title}>
      <Row gap="sm" style={styles.sectionHeader}>
        <Text role="heading" variant="overline" color="muted" grow>
          {title}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.sectionAction}>
            <Text variant="label" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    boxShadow: SHADOW.small,
  },
  padded: { padding: SPACING.lg },
  gradientCard: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.xl,
    overflow: 'hidden',
    boxShadow: SHADOW.large,
  },
  // The header is as tall as a touch target, and its margins take that height back out of the layout.
  sectionHeader: {
    minHeight: TOUCH_TARGET,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  sectionAction: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
}));
