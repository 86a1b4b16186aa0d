import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon, IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BUSINESS_PROFILES, BUSINESS_TYPES } from '@/constants/business-types';
import { createTheme } from '@/constants/theme';
import type { BusinessType } from '@/domain/records';
import { createStyles, ThemeContext, useTheme } from '@/hooks/use-theme';

/** Shows `children` in the accent colour of `type`. */
export function BusinessTypeTheme({
  type,
  children,
}: {
  type: BusinessType;
  children: ReactNode;
}): ReactNode {
  const { scheme } = useTheme();
  const theme = useMemo(() => createTheme(scheme, BUSINESS_PROFILES[type].accent), [scheme, type]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

function TypeTile({
  type,
  isSelected,
  onPress,
}: {
  type: BusinessType;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} pressedScale={0.98} onPress={onPress}>
      <Card style={isSelected && styles.selectedCard}>
        <Row gap="md">
          <IconTile name={BUSINESS_PROFILES[type].icon} size={52} />
          <Column grow>
            <Text variant="subtitle">{t(`businessTypes.${type}.name`)}</Text>
            <Text variant="footnote" color="secondary">
              {t(`businessTypes.${type}.summary`)}
            </Text>
          </Column>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'accent' : 'muted'}
          />
        </Row>
      </Card>
    </Touchable>
  );
}

export function BusinessTypePicker({
  value,
  onChange,
}: {
  value: BusinessType;
  onChange: (type: BusinessType) => void;
}): ReactNode {
  return (
    <Column role="radiogroup" gap="md">
      {BUSINESS_TYPES.map((type) => (
        <BusinessTypeTheme key={type} type={type}>
          <TypeTile type={type} isSelected={type === value} onPress={() => onChange(type)} />
        </BusinessTypeTheme>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  selectedCard: { boxShadow: `0 0 0 2px ${colors.accent}` },
}));
