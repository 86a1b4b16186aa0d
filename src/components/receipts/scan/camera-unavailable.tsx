import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column, Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { useServices } from '@/hooks/use-runtime';

interface CameraUnavailableProps {
  /** `blocked` is a denial that the system will not ask about again. */
  cause: 'denied' | 'blocked' | 'failed';
  isPicking: boolean;
  /** Asks for the permission again, or starts the camera again. */
  onRetry: () => void;
  onOpenLibrary: () => void;
}

export function CameraUnavailable({
  cause,
  isPicking,
  onRetry,
  onOpenLibrary,
}: CameraUnavailableProps): ReactNode {
  const { t } = useTranslation('receipts');
  const { sharing } = useServices();
  const footer = (
    <>
      <Button
        size="large"
        icon="images"
        label={t('scan.library')}
        isBusy={isPicking}
        onPress={onOpenLibrary}
      />
      <Row gap="sm">
        {cause !== 'blocked' && (
          <Button grow variant="outline" label={t(`camera.${cause}.retry`)} onPress={onRetry} />
        )}
        {cause !== 'failed' && (
          <Button grow variant="outline" label={t('camera.openSettings')} onPress={sharing.openAppSettings} />
        )}
      </Row>
    </>
  );
  return (
    <Page title={t('scan.title')} footer={footer}>
      <Column grow justify="center">
        <EmptyState icon="camera" title={t(`camera.${cause}.title`)} message={t(`camera.${cause}.message`)} />
      </Column>
    </Page>
  );
}
