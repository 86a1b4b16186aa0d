import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { FormTextField } from '@/components/forms/form-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import { requestConfirmation } from '@/feedback/prompts';
import { useOwnerMutation } from '@/hooks/use-owner-request';
import { useShop } from '@/hooks/use-shop';
import { i18n } from '@/locales';
import { deleteAccount } from '@/runtime/account-settings';

import { OfflineNotice } from './offline-notice';

const CONFIRMATION_WORD = i18n.t('settings:deletion.word');

const schema = object({
  word: string()
    .trim()
    .uppercase()
    .defined()
    .oneOf([CONFIRMATION_WORD], i18n.t('settings:deletion.wrongWord', { word: CONFIRMATION_WORD })),
});

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const { business } = useShop();
  const { control, handleSubmit } = useForm({ resolver: yupResolver(schema), defaultValues: { word: '' } });
  const { mutate, isPending } = useOwnerMutation(deleteAccount);

  const submitForm = handleSubmit(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.question'),
      message: t('deletion.pinMessage'),
      confirmLabel: t('auth:pin.enter'),
      needsPin: true,
    });
    if (isConfirmed) mutate();
  });

  return (
    <Page
      title={t('pages.delete-account')}
      footer={
        <Button
          size="large"
          variant="danger"
          icon="trash"
          label={t('deletion.submit')}
          isBusy={isPending}
          onPress={submitForm}
        />
      }
    >
      <OfflineNotice />
      <RowGroup>
        <ItemRow
          icon="download"
          title={t('deletion.export')}
          caption={t('deletion.exportCaption')}
          onPress={() => router.push('/settings/export')}
        />
      </RowGroup>
      <Card>
        <Text role="heading" variant="subtitle" color="negative">
          {t('deletion.heading')}
        </Text>
        <Text color="secondary">{t('deletion.message', { name: business.name })}</Text>
        <FormTextField
          control={control}
          name="word"
          label={t('deletion.wordLabel', { word: CONFIRMATION_WORD })}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </Page>
  );
}
