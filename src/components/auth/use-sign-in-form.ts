import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { type InferType, object, string } from 'yup';

import { type AccountSession, sendCode } from '@/api/generated';
import { emailRule } from '@/components/forms/rules';
import { useRuntime, useSessionState } from '@/hooks/use-runtime';
import { i18n } from '@/locales';
import { signIn } from '@/runtime/account';

type SignInStep = 'password' | 'requestCode' | 'enterCode';

const schema = object({
  step: string<SignInStep>().defined(),
  email: emailRule,
  password: string()
    .defined()
    .when('step', { is: 'password', then: (rule) => rule.required(i18n.t('validation.required')) }),
  code: string()
    .trim()
    .defined()
    .when('step', { is: 'enterCode', then: (rule) => rule.matches(/^\d{6}$/, i18n.t('validation.code')) }),
});

type SignInValues = InferType<typeof schema>;

interface SignInForm {
  control: Control<SignInValues>;
  step: SignInStep;
  email: string;
  isPending: boolean;
  error: Error | null;
  setStep(step: SignInStep): void;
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
      const secret = values.step === 'password' ? { password: values.password } : { code: values.code };
      openNextScreen(await signIn(runtime, { email: values.email, ...secret }));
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
