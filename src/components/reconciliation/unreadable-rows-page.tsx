import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { UnreadableRow } from '@/api/generated';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

export function UnreadableRowsPage({
  rows,
  onBack,
}: {
  rows: UnreadableRow[];
  onBack: () => void;
}): ReactNode {
  const { t } = useTranslation('reconciliation');
  const data = rows.map((row) => ({ ...row, id: String(row.rowNumber) }));
  return (
    <Page title={t('unreadable.title')} onBack={onBack} isScrollable={false}>
      <PagedList
        query={{ data, error: null, refetch: noop }}
        hasTiles={false}
        header={<Notice tone="warning" message={t('unreadable.advice')} />}
        empty={null}
        renderItem={({ rowNumber, code, text }) => (
          <Column style={styles.row}>
            <Text variant="strong">{t(`unreadable.${code}`, { rowNumber })}</Text>
            <Text variant="footnote" color="muted" selectable>
              {text}
            </Text>
          </Column>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
