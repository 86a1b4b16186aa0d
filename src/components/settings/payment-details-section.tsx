import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createOptionalTextRule } from '@/components/forms/rules';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Row } from '@/components/ui/layout';
import { RADIUS } from '@/constants/theme';
import { updateSettings } from '@/db/repositories/shop';
import { MAX_LENGTH } from '@/domain/limits';
import { showErrorToast, showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useServices } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';
import { createStyles } from '@/hooks/use-theme';

import { encodeQrImage } from './encode-qr-image';
import { SectionNote } from './section-note';
import { TextSheet } from './text-sheet';

function PaymentQrCard(): ReactNode {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { pickers } = useServices();
  const { paymentQrImage } = useShop().settings;
  const saveSettings = useLocalMutation(updateSettings);
  const showImageError = (): void => showErrorToast(t('payment.unusableImage'));

  const { mutate: pickImage, isPending } = useMutation({
    mutationFn: async () => {
      const [image] = await pickers.pickImages(1);
      if (!image) return;
      const dataUri = await encodeQrImage(image);
      if (dataUri === null) showImageError();
      else saveSettings({ paymentQrImage: dataUri });
    },
    onError: showImageError,
  });

  function removeImage(): void {
    saveSettings({ paymentQrImage: null });
    showToast(t('payment.qrRemoved'), {
      label: t('payment.undo'),
      onPress: () => saveSettings({ paymentQrImage }),
    });
  }

  if (paymentQrImage === null)
    return (
      <Button
        variant="secondary"
        icon="qr-code"
        label={t('payment.addQr')}
        isBusy={isPending}
        onPress={pickImage}
      />
    );
  return (
    <Card>
      <Image
        source={{ uri: paymentQrImage }}
        accessibilityLabel={t('fields.paymentQrImage')}
        contentFit="contain"
        style={styles.image}
      />
      <Row gap="sm">
        <Button grow variant="danger" label={t('remove')} onPress={removeImage} />
        <Button
          grow
          variant="secondary"
          label={t('payment.replaceQr')}
          isBusy={isPending}
          onPress={pickImage}
        />
      </Row>
    </Card>
  );
}

export function PaymentDetailsSection(): ReactNode {
  const { t } = useTranslation('settings');
  const { settings, terms } = useShop();
  const [isEditing, setIsEditing] = useState(false);
  const saveSettings = useLocalMutation(updateSettings, () => setIsEditing(false));
  return (
    <Section title={t('payment.title', terms)}>
      <RowGroup>
        <ItemRow
          icon="document-text"
          tone="neutral"
          title={t('fields.paymentInstructions')}
          caption={settings.paymentInstructions ?? t('payment.noInstructions')}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      <PaymentQrCard />
      <SectionNote message={t('payment.note')} />
      {isEditing && (
        <TextSheet
          title={t('payment.title', terms)}
          label={t('fields.paymentInstructions')}
          hint={t('payment.instructionsHint')}
          multiline
          initialText={settings.paymentInstructions ?? ''}
          rule={createOptionalTextRule(MAX_LENGTH.note)}
          onSave={(text) => saveSettings({ paymentInstructions: text || null })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A scanner needs a white background, also in the dark theme.
  image: {
    alignSelf: 'center',
    width: 200,
    height: 200,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.onAccent,
  },
}));
