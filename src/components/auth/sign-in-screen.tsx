import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormEmailField, FormTextField } from '@/components/forms/form-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';

import { BrandIntro } from './brand-intro';
import { CODE_FIELD_PROPS, CredentialMethodControl } from './credentials';
import { useSignInForm } from './use-sign-in-form';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { control, step, email, isPending, error, setStep, submitForm } = useSignInForm();

  function resendCode(): void {
    setStep('requestCode');
    submitForm();
  }

  return (
    <Page
      title={t('signIn.title')}
      footer={
        <Button
          size="large"
          label={t(step === 'requestCode' ? 'signIn.sendCode' : 'signIn.submit')}
          isBusy={isPending}
          onPress={submitForm}
        />
      }
    >
      <BrandIntro message={t('signIn.intro')} />
      <Card gap="lg">
        <CredentialMethodControl label={t('signIn.method')} step={step} onChange={setStep} />
        <FormEmailField control={control} name="email" label={t('fields.email')} />
        {step === 'password' && (
          <FormTextField
            control={control}
            name="password"
            label={t('fields.password')}
            isSecret
            autoComplete="current-password"
            onSubmitEditing={() => submitForm()}
          />
        )}
        {step === 'enterCode' && (
          <>
            <Notice icon="mail" message={t('signIn.codeSent', { email })} />
            <FormTextField
              control={control}
              name="code"
              {...CODE_FIELD_PROPS}
              onSubmitEditing={() => submitForm()}
            />
          </>
        )}
        <ErrorNotice error={error} />
      </Card>
      {step === 'password' && (
        <Button variant="plain" label={t('signIn.forgotPassword')} onPress={() => setStep('requestCode')} />
      )}
      {step === 'enterCode' && <Button variant="plain" label={t('signIn.resendCode')} onPress={resendCode} />}
    </Page>
  );
}
