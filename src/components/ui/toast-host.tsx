import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { createTheme, RADIUS, SHADOW, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { hideToast, type ToastAction } from '@/feedback/toast';
import { createStyles, ThemeContext } from '@/hooks/use-theme';

import { Button } from './button';
import { Icon } from './icon';
import { ContentColumn, Row } from './layout';
import { Text } from './text';

type ToastParams = ToastConfigParams<{ action?: ToastAction; secondaryAction?: ToastAction }>;

/** Toasts are dark in both schemes, to stand out from the cards beneath them. */
const TOAST_THEME = createTheme('dark', 'blue');
/** Clears the tab bar with a floating button above it, and a page's pinned buttons. */
const BOTTOM_CLEARANCE = 144;

function ToastButton({ label, onPress }: ToastAction): ReactNode {
  function runAction(): void {
    hideToast();
    onPress();
  }

  return <Button variant="plain" label={label} onPress={runAction} />;
}

function ToastCard({ type, text1, props: { action, secondaryAction } }: ToastParams): ReactNode {
  const styles = useStyles();
  const isError = type === 'error';

  return (
    <ContentColumn>
      <Row role={isError ? 'alert' : 'status'} wrap={Boolean(secondaryAction)} style={styles.card}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'negative' : 'positive'}
        />
        <Text variant="label" grow style={styles.message}>
          {text1}
        </Text>
        <Row justify="flex-end" style={secondaryAction && styles.actionLine}>
          {secondaryAction && <ToastButton {...secondaryAction} />}
          {action && <ToastButton {...action} />}
        </Row>
      </Row>
    </ContentColumn>
  );
}

const renderToast = (params: ToastParams): ReactNode => params.isVisible && <ToastCard {...params} />;
const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ThemeContext value={TOAST_THEME}>
      <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottom + BOTTOM_CLEARANCE} />
    </ThemeContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: TOUCH_TARGET + SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.thumb,
    boxShadow: SHADOW.large,
  },
  actionLine: { width: '100%', marginTop: -SPACING.md },
  message: { marginLeft: SPACING.sm, paddingVertical: SPACING.md, paddingRight: SPACING.sm },
}));
