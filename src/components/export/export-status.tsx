import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

import type { ExportControls } from './use-export';

function StatusLine({
  title,
  caption,
  children,
}: {
  title: string;
  caption: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Row gap="md">
      <Column grow>
        <Text variant="strong">{title}</Text>
        <Text variant="footnote" color="muted" numberOfLines={2}>
          {caption}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

export function ExportStatus({ state, startExport, cancelExport, shareFile }: ExportControls): ReactNode {
  const { t } = useTranslation(['dataExport', 'common']);
  if (state === null) return null;
  const retryProps = { label: t('common:actions.retry'), onPress: () => startExport(state.target) };

  if (state.status === 'running') {
    const { unit = 'rows', completedCount = 0, totalCount = 0 } = state.progress ?? {};
    return (
      <>
        <StatusLine
          title={t('progress.title')}
          caption={t(`progress.${unit}`, { completedCount, totalCount })}
        >
          <Button variant="outline" label={t('common:actions.cancel')} onPress={cancelExport} />
        </StatusLine>
        <ProgressBar label={t('progress.title')} fraction={completedCount / Math.max(totalCount, 1)} />
      </>
    );
  }

  if (state.status === 'failed') {
    return (
      <>
        <Notice tone="negative" message={t(`errors.${state.reason}`)} />
        <Button {...retryProps} />
      </>
    );
  }

  const { file, missingImageCount } = state.result;
  if (missingImageCount > 0) {
    return (
      <>
        <Notice tone="warning" message={t('archive.missing', { count: missingImageCount })} />
        <Row gap="sm">
          <Button grow variant="outline" label={t('archive.shareAnyway')} onPress={() => shareFile(file)} />
          <Button grow {...retryProps} />
        </Row>
      </>
    );
  }
  return (
    <StatusLine title={t('ready')} caption={file.name}>
      <Button icon="share-outline" label={t('share')} onPress={() => shareFile(file)} />
    </StatusLine>
  );
}
