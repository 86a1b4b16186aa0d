import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, RADIUS, SPACING, type Tone } from '@/constants/theme';
import { getErrorMessage } from '@/feedback/error-message';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  neutral: 'information-circle',
  positive: 'checkmark-circle',
  warning: 'warning',
  negative: 'alert-circle',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

export function Notice({ message, tone = 'accent', icon = TONE_ICONS[tone] }: NoticeProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <Row
      role={tone === 'negative' ? 'alert' : undefined}
      aria-live="polite"
      gap="sm"
      align="flex-start"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="footnote" grow>
        {message}
      </Text>
    </Row>
  );
}

/** Shows a failed request's error, and nothing when `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="negative" message={getErrorMessage(error)} />;
}

const styles = StyleSheet.create({ notice: { padding: SPACING.md, borderRadius: RADIUS.md } });
