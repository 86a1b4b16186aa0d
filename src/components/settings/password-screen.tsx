import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { hasErrorCode } from '@/api/errors';
import {
  CODE_FIELD_PROPS,
  CredentialMethodControl,
  credentialSchema,
  getCredential,
} from '@/components/auth/credentials';
import { FormTextField } from '@/components/forms/form-fields';
import { newPasswordRule } from '@/components/forms/rules';
import { goBack } from '@/components/navigation/go-back';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import { showToast } from '@/feedback/toast';
import { useOwnerMutation, useOwnerRequest } from '@/hooks/use-owner-request';
import { changePassword, sendAccountCode } from '@/runtime/account-settings';

import { OfflineNotice } from './offline-notice';
import { SectionNote } from './section-note';

const schema = credentialSchema.shape({ newPassword: newPasswordRule });

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const { control, handleSubmit, setError } = useForm<InferType<typeof schema>>({
    resolver: yupResolver(schema),
    defaultValues: { step: 'password', password: '', code: '', newPassword: '' },
  });
  const { value: step, onChange: setStep } = useController({ control, name: 'step' }).field;
  const codeRequest = useOwnerMutation(sendAccountCode, () => setStep('enterCode'));
  const passwordChange = useMutation({
    mutationFn: useOwnerRequest(changePassword),
    onSuccess: () => {
      goBack();
      showToast(t('password.changed'));
    },
    onError: (error) => {
      if (hasErrorCode(error, 'invalid_credentials')) setError('password', { message: t('password.wrong') });
    },
  });
  const submitForm = handleSubmit((values) =>
    passwordChange.mutate({ credential: getCredential(values), newPassword: values.newPassword }),
  );

  const mainAction =
    step === 'requestCode'
      ? { label: t('auth:signIn.sendCode'), isBusy: codeRequest.isPending, onPress: codeRequest.mutate }
      : { label: t('pages.password'), isBusy: passwordChange.isPending, onPress: submitForm };
  return (
    <Page title={t('pages.password')} footer={<Button size="large" {...mainAction} />}>
      <OfflineNotice />
      <Card gap="lg">
        <CredentialMethodControl label={t('password.method')} step={step} onChange={setStep} />
        {step === 'password' && (
          <FormTextField
            control={control}
            name="password"
            label={t('password.current')}
            isSecret
            autoComplete="current-password"
          />
        )}
        {step === 'enterCode' && (
          <>
            {codeRequest.isSuccess && (
              <Notice icon="mail" message={t('password.codeSent', { email: codeRequest.data })} />
            )}
            <FormTextField control={control} name="code" {...CODE_FIELD_PROPS} />
          </>
        )}
        {step === 'requestCode' ? (
          <Text color="secondary">{t('password.codeIntro')}</Text>
        ) : (
          <FormTextField
            control={control}
            name="newPassword"
            label={t('password.new')}
            hint={t('auth:signUp.passwordHint')}
            isSecret
            autoComplete="new-password"
          />
        )}
        {!hasErrorCode(passwordChange.error, 'invalid_credentials') && (
          <ErrorNotice error={passwordChange.error} />
        )}
      </Card>
      {step === 'enterCode' && (
        <Button
          variant="plain"
          label={t('auth:signIn.resendCode')}
          isBusy={codeRequest.isPending}
          onPress={codeRequest.mutate}
        />
      )}
      <SectionNote message={t('password.note')} />
    </Page>
  );
}
