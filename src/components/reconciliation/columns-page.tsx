import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatementColumns } from '@/api/generated';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { OptionSheet } from '@/components/ui/choice-sheets';
import { Icon } from '@/components/ui/icon';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import {
  assignColumn,
  COLUMN_ROLES,
  type ColumnRole,
  findColumnRole,
  hasRequiredColumns,
} from '@/domain/reconciliation/columns';

import type { StatementUpload } from './use-statement-import';

function RoleBadge({ columnRole }: { columnRole: ColumnRole | null }): ReactNode {
  const { t } = useTranslation('reconciliation');
  return (
    <Row gap="xs">
      <Badge label={t(`roles.${columnRole ?? 'unused'}`)} tone={columnRole ? 'accent' : 'neutral'} />
      <Icon name="chevron-down" size={16} color="muted" />
    </Row>
  );
}

interface ColumnsPageProps {
  upload: StatementUpload;
  isPending: boolean;
  errorMessage: string | undefined;
  onSubmit: (columns: StatementColumns) => void;
  onBack: () => void;
}

export function ColumnsPage({
  upload,
  isPending,
  errorMessage,
  onSubmit,
  onBack,
}: ColumnsPageProps): ReactNode {
  const { t } = useTranslation('reconciliation');
  const [columns, setColumns] = useState(upload.columns);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const getHeading = (index: number): string =>
    upload.preview[index]?.heading || t('columns.unnamed', { number: index + 1 });
  const message = errorMessage ?? (upload.contents?.period === null ? t('columns.nothingRead') : undefined);

  return (
    <Page
      title={t('columns.title')}
      caption={upload.file.name}
      onBack={onBack}
      footer={
        <>
          {message !== undefined && <Notice tone="negative" message={message} />}
          <Button
            size="large"
            label={t('columns.submit')}
            isBusy={isPending}
            disabled={!hasRequiredColumns(columns)}
            onPress={() => onSubmit(columns)}
          />
        </>
      }
    >
      <Text color="secondary">{t('columns.instructions')}</Text>
      <RowGroup hasTiles={false}>
        {upload.preview.map(({ samples }, index) => (
          <ItemRow
            key={index}
            title={getHeading(index)}
            caption={samples.join(' · ') || t('columns.empty')}
            trailing={<RoleBadge columnRole={findColumnRole(columns, index)} />}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </RowGroup>
      {selectedIndex !== null && (
        <OptionSheet
          title={getHeading(selectedIndex)}
          options={[...COLUMN_ROLES, null].map((role) => ({
            value: role,
            label: t(`roles.${role ?? 'unused'}`),
          }))}
          value={findColumnRole(columns, selectedIndex)}
          onSelect={(role) => setColumns(assignColumn(columns, selectedIndex, role))}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </Page>
  );
}
