import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type IconName, RADIUS, SPACING, type Tone } from '@/constants/theme';
import type { Reconciliation } from '@/domain/reconciliation/result';
import { createStyles, useTheme } from '@/hooks/use-theme';

/** In order of priority. */
export const LIST_NAMES = ['missing', 'unrecorded', 'confirmed'] as const;
export type ListName = (typeof LIST_NAMES)[number];

const LIST_APPEARANCES: Record<ListName, { icon: IconName; tone: Tone }> = {
  missing: { icon: 'alert-circle', tone: 'negative' },
  unrecorded: { icon: 'add-circle', tone: 'warning' },
  confirmed: { icon: 'shield-checkmark', tone: 'positive' },
};

interface ListSelectorProps {
  result: Reconciliation<unknown>;
  value: ListName;
  onChange: (name: ListName) => void;
}

export function ListSelector({ result, value, onChange }: ListSelectorProps): ReactNode {
  const { t } = useTranslation('reconciliation');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('title')} gap="sm" align="stretch">
      {LIST_NAMES.map((name) => {
        const count = result[name].length;
        const title = t(`lists.${name}.title`);
        const tone = count > 0 ? LIST_APPEARANCES[name].tone : 'neutral';
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={`${title}: ${count}`}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={[
              styles.tile,
              name === value && { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] },
            ]}
          >
            <Row gap="xs" wrap>
              <Icon name={LIST_APPEARANCES[name].icon} size={18} color={tone} />
              <Text variant="headline" color={tone}>
                {count}
              </Text>
            </Row>
            <Text variant="caption">{title}</Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
