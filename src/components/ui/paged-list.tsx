import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { FLOATING_BUTTON_CLEARANCE } from './floating-button';
import { ROW_DIVIDER_INSET } from './item-row';
import { ContentColumn, Divider, Row } from './layout';
import { type QueryState, QueryView } from './query-view';
import { Text } from './text';

/** Consecutive items with the same `title` share a card. `summary` is shown at the right of the heading. */
export interface ListGroup {
  title: string;
  summary?: string;
}

interface ListCell<Item> {
  item: Item;
  group: ListGroup | undefined;
  isFirst: boolean;
  isLast: boolean;
}

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]> | QueryState<Item[]>;
  renderItem: (item: Item) => ReactNode;
  getGroup?: (item: Item) => ListGroup;
  /** Scrolls with the list. */
  header?: ReactNode;
  empty: ReactNode;
  hasTiles?: boolean;
}

function buildCells<Item>(items: Item[], getGroup: PagedListProps<Item>['getGroup']): ListCell<Item>[] {
  const groups = items.map((item) => getGroup?.(item));
  return items.map((item, index) => ({
    item,
    group: groups[index],
    isFirst: index === 0 || groups[index - 1]?.title !== groups[index]?.title,
    isLast: index === items.length - 1 || groups[index + 1]?.title !== groups[index]?.title,
  }));
}

function GroupHeading({ title, summary }: ListGroup): ReactNode {
  return (
    <Row gap="sm" justify="space-between" wrap style={useStyles().heading}>
      <Text role="heading" variant="overline" color="muted">
        {title}
      </Text>
      <Text variant="caption" color="secondary">
        {summary}
      </Text>
    </Row>
  );
}

/** A virtualised list of rows in cards, with its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  getGroup,
  header,
  empty,
  hasTiles = true,
}: PagedListProps<Item>): ReactNode {
  const styles = useStyles();

  function loadNextPage(): void {
    if ('hasNextPage' in query && query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={buildCells(query.error ? [] : (query.data ?? []), getGroup)}
      keyExtractor={(cell) => cell.item.id}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <ContentColumn gap="md" style={[styles.header, !getGroup && styles.headerAboveCard]}>
          {header}
        </ContentColumn>
      }
      ListEmptyComponent={
        <ContentColumn>
          <QueryView query={query}>{() => empty}</QueryView>
        </ContentColumn>
      }
      renderItem={({ item: { item, group, isFirst, isLast } }) => (
        <ContentColumn>
          {isFirst && group && <GroupHeading {...group} />}
          <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
            {!isFirst && <Divider inset={hasTiles ? ROW_DIVIDER_INSET : 0} />}
            {renderItem(item)}
          </View>
        </ContentColumn>
      )}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { paddingTop: SPACING.xs },
  headerAboveCard: { paddingBottom: SPACING.sm },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
  cell: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  firstCell: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  lastCell: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
}));
