import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { getErrorMessage } from '@/feedback/error-message';
import { createStyles } from '@/hooks/use-theme';

import { Card } from './card';
import { EmptyState } from './empty-state';
import { TILE_SIZE } from './icon';
import { Column, Row } from './layout';

export function LoadingRows({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card role="progressbar" aria-label={t('states.loading')} gap="xl">
      {range(rowCount).map((index) => (
        <Row key={index} gap="md">
          <View style={styles.tile} />
          <Column gap="sm" grow>
            <View style={[styles.line, styles.titleLine]} />
            <View style={[styles.line, styles.captionLine]} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton while `query` loads, an error with Retry when it fails, and `children` with its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.error) {
    const action = { label: t('actions.retry'), onPress: query.refetch };
    return (
      <EmptyState
        icon="alert-circle"
        tone="negative"
        title={t('states.errorTitle')}
        message={getErrorMessage(query.error)}
        action={action}
      />
    );
  }
  return query.data === undefined ? <LoadingRows /> : children(query.data);
}

const useStyles = createStyles(({ colors }) => ({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADIUS.md, backgroundColor: colors.track },
  line: { height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  titleLine: { width: '65%' },
  captionLine: { width: '40%' },
}));
