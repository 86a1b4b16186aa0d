import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, type IconName, SPACING, type Tone } from '@/constants/theme';

import { Card } from './card';
import { Icon, IconTile, TILE_SIZE } from './icon';
import { Column, Divider, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export const ROW_DIVIDER_INSET = SPACING.lg + TILE_SIZE + SPACING.md;

interface ItemRowProps {
  title: string;
  caption?: string | null;
  /** Shown in a tinted tile, unless `leading` is given. */
  icon?: IconName;
  tone?: Tone;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** An amount, a badge or both. A row that can be tapped shows a chevron when this is undefined. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ItemRow({
  title,
  caption,
  icon,
  tone,
  titleColor,
  leading,
  trailing,
  onPress,
}: ItemRowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Row grow wrap justify="flex-end" style={styles.body}>
        <Column style={styles.texts}>
          <Text variant="strong" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(caption) && (
            <Text variant="footnote" color="muted" numberOfLines={2}>
              {caption}
            </Text>
          )}
        </Column>
        <Column align="flex-end" style={styles.trailing}>
          {trailing === undefined && onPress ? (
            <Icon name="chevron-forward" size={18} color="muted" />
          ) : (
            trailing
          )}
        </Column>
      </Row>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} pressedScale={0.985} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** Rows that share a card. Pass `hasTiles={false}` when they have no icon or avatar. */
export function RowGroup({
  children,
  hasTiles = true,
}: {
  children: ReactNode;
  hasTiles?: boolean;
}): ReactNode {
  return (
    <Card isFlush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={hasTiles ? ROW_DIVIDER_INSET : SPACING.lg} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: { columnGap: SPACING.sm },
  // A trailing amount that would leave the texts less than this moves to a line of its own.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  trailing: { gap: 2 },
});
