import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type InferType, object } from 'yup';

import { FormEmailField, FormTextField } from '@/components/forms/form-fields';
import { emailRule, newPasswordRule } from '@/components/forms/rules';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorNotice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { useRuntime } from '@/hooks/use-runtime';
import { signUp } from '@/runtime/account';

import { BrandIntro } from './brand-intro';

const schema = object({ email: emailRule, password: newPasswordRule });

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: InferType<typeof schema>) => signUp(runtime, values),
    onSuccess: () => router.replace('/setup'),
  });
  const submitForm = handleSubmit((values) => mutate(values));

  return (
    <Page
      title={t('signUp.title')}
      footer={<Button size="large" label={t('signUp.submit')} isBusy={isPending} onPress={submitForm} />}
    >
      <BrandIntro message={t('signUp.intro')} />
      <Card gap="lg">
        <FormEmailField control={control} name="email" label={t('fields.email')} />
        <FormTextField
          control={control}
          name="password"
          label={t('fields.password')}
          hint={t('signUp.passwordHint')}
          isSecret
          autoComplete="new-password"
          onSubmitEditing={() => submitForm()}
        />
        <ErrorNotice error={error} />
      </Card>
      <Button variant="plain" label={t('signUp.signIn')} onPress={() => router.replace('/sign-in')} />
    </Page>
  );
}
