/** What the forms share that take either the account's password or a one-time code. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type InferType, object, string } from 'yup';

import { SegmentedControl } from '@/components/ui/segmented-control';
import type { TextFieldProps } from '@/components/ui/text-field';
import { i18n } from '@/locales';

export type CredentialStep = 'password' | 'requestCode' | 'enterCode';

export const credentialSchema = object({
  step: string<CredentialStep>().defined(),
  password: string()
    .defined()
    .when('step', { is: 'password', then: (rule) => rule.required(i18n.t('validation.required')) }),
  code: string()
    .trim()
    .defined()
    .when('step', { is: 'enterCode', then: (rule) => rule.matches(/^\d{6}$/, i18n.t('validation.code')) }),
});

export const CODE_FIELD_PROPS: TextFieldProps = {
  label: i18n.t('auth:fields.code'),
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
};

export function getCredential({
  step,
  password,
  code,
}: InferType<typeof credentialSchema>): { password: string } | { code: string } {
  return step === 'password' ? { password } : { code };
}

interface CredentialMethodControlProps {
  label: string;
  step: CredentialStep;
  onChange: (step: CredentialStep) => void;
}

export function CredentialMethodControl({ label, step, onChange }: CredentialMethodControlProps): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <SegmentedControl
      label={label}
      options={[
        { value: 'password', label: t('signIn.methods.password'), icon: 'key-outline' },
        { value: 'requestCode', label: t('signIn.methods.code'), icon: 'mail-outline' },
      ]}
      value={step === 'password' ? 'password' : 'requestCode'}
      onChange={onChange}
    />
  );
}
