import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type Control, useForm, useWatch } from 'react-hook-form';
import type { InferType } from 'yup';

import { type AccountSession, sendCode } from '@/api/generated';
import { emailRule } from '@/components/forms/rules';
import { useRuntime, useSessionState } from '@/hooks/use-runtime';
import { signIn } from '@/runtime/account';

import { credentialSchema, type CredentialStep, getCredential } from './credentials';

const schema = credentialSchema.shape({ email: emailRule });

type SignInValues = InferType<typeof schema>;

interface SignInForm {
  control: Control<SignInValues>;
  step: CredentialStep;
  email: string;
  isPending: boolean;
  error: Error | null;
  setStep(step: CredentialStep): void;
  submitForm(): void;
}

export function useSignInForm(): SignInForm {
  const runtime = useRuntime();
  const isLinked = useSessionState((state) => state.deviceToken !== null);
  const form = useForm<SignInValues>({
    resolver: yupResolver(schema),
    defaultValues: { step: 'password', email: '', password: '', code: '' },
  });
  const [step, email] = useWatch({ control: form.control, name: ['step', 'email'] });

  function openNextScreen({ businessId }: AccountSession): void {
    if (businessId === null) router.replace('/setup');
    else router.replace(isLinked ? '/reset-pin' : '/link-device');
  }

  async function submitStep(values: SignInValues): Promise<void> {
    if (values.step === 'requestCode') {
      await sendCode({ client: runtime.getClient('none'), body: { email: values.email } });
      form.setValue('code', '');
      form.setValue('step', 'enterCode');
    } else {
      openNextScreen(await signIn(runtime, { email: values.email, ...getCredential(values) }));
    }
  }

  const { mutate, reset, isPending, error } = useMutation({ mutationFn: submitStep });
  return {
    control: form.control,
    step,
    email,
    isPending,
    error,
    submitForm: form.handleSubmit((values) => mutate(values)),
    setStep: (nextStep) => {
      reset();
      form.setValue('step', nextStep);
    },
  };
}
