import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type InferType, object, string } from 'yup';

import { FormAmountField, FormTextField } from '@/components/forms/form-fields';
import { createRequiredTextRule, optionalAmountRule } from '@/components/forms/rules';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { BUSINESS_TYPES } from '@/constants/business-types';
import { MAX_LENGTH } from '@/domain/limits';
import { parseAmount } from '@/domain/money';
import { useRuntime } from '@/hooks/use-runtime';
import { setUpBusiness } from '@/runtime/account';

import { BusinessTypePicker, BusinessTypeTheme } from './business-type-picker';
import { NewPinPad } from './new-pin-pad';

const schema = object({
  name: createRequiredTextRule(MAX_LENGTH.name),
  ownerName: createRequiredTextRule(MAX_LENGTH.name),
  type: string().oneOf(BUSINESS_TYPES).defined(),
  openingCash: optionalAmountRule,
});

/** The PIN step follows these. */
const FORM_STEPS = [
  { name: 'details', fields: ['name', 'ownerName'] },
  { name: 'type', fields: ['type'] },
  { name: 'cash', fields: ['openingCash'] },
] as const;
const STEP_COUNT = FORM_STEPS.length + 1;

export function SetupScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const runtime = useRuntime();
  const [stepIndex, setStepIndex] = useState(0);
  const { control, trigger, getValues } = useForm<InferType<typeof schema>>({
    resolver: yupResolver(schema),
    mode: 'onChange',
    defaultValues: { name: '', ownerName: '', type: 'retail', openingCash: '' },
  });
  const { field: typeField } = useController({ control, name: 'type' });
  const formStep = FORM_STEPS[stepIndex];
  const progressLabel = t('setup.progress', { step: stepIndex + 1, stepCount: STEP_COUNT });

  async function openNextStep(): Promise<void> {
    if (await trigger(formStep?.fields)) setStepIndex(stepIndex + 1);
  }

  function finishSetup(ownerPin: string): Promise<void> {
    const values = schema.cast(getValues());
    return setUpBusiness(runtime, { ...values, openingCash: parseAmount(values.openingCash) ?? 0, ownerPin });
  }

  return (
    <BusinessTypeTheme type={typeField.value}>
      <Page
        title={t('setup.title')}
        caption={progressLabel}
        onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
        footer={
          formStep && <Button size="large" label={t('common:actions.continue')} onPress={openNextStep} />
        }
      >
        <ProgressBar label={progressLabel} fraction={(stepIndex + 1) / STEP_COUNT} />
        {formStep ? (
          <Column gap="xs">
            <Text role="heading" variant="title">
              {t(`setup.${formStep.name}.title`)}
            </Text>
            <Text color="secondary">{t(`setup.${formStep.name}.intro`)}</Text>
          </Column>
        ) : (
          <NewPinPad title={t('newPin.choose')} hint={t('newPin.chooseHint')} onChosen={finishSetup} />
        )}
        {formStep?.name === 'details' && (
          <Card gap="lg">
            <FormTextField
              control={control}
              name="name"
              label={t('setup.details.name')}
              autoCapitalize="words"
            />
            <FormTextField
              control={control}
              name="ownerName"
              label={t('setup.details.ownerName')}
              autoCapitalize="words"
              autoComplete="name"
            />
          </Card>
        )}
        {formStep?.name === 'type' && (
          <BusinessTypePicker value={typeField.value} onChange={typeField.onChange} />
        )}
        {formStep?.name === 'cash' && (
          <Card>
            <FormAmountField control={control} name="openingCash" label={t('setup.cash.openingCash')} />
          </Card>
        )}
      </Page>
    </BusinessTypeTheme>
  );
}
