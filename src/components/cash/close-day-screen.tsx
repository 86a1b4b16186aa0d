import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactNode, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type InferType, object } from 'yup';

import { FormAmountField, FormTextField } from '@/components/forms/form-fields';
import { createOptionalTextRule, optionalAmountRule } from '@/components/forms/rules';
import { goBack } from '@/components/navigation/go-back';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { AmountLine } from '@/components/ui/detail-line';
import { Divider, Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/query-view';
import { closeDay, getDaySummary } from '@/db/repositories/day-close';
import { formatDate } from '@/domain/dates';
import { MAX_LENGTH } from '@/domain/limits';
import { parseAmount } from '@/domain/money';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';
import { i18n } from '@/locales';

import { CountResult, DifferenceNotice } from './count-result';
import { UnsyncedDevices, UnverifiedBankEntries } from './day-checks';
import { DayTotals } from './day-totals';

const schema = object({
  countedAmount: optionalAmountRule.required(i18n.t('cash:close.countRequired')),
  note: createOptionalTextRule(MAX_LENGTH.note),
});

function CountForm({
  control,
  expectedCash,
}: {
  control: Control<InferType<typeof schema>>;
  expectedCash: number;
}): ReactNode {
  const { t } = useTranslation(['cash', 'common']);
  const countedAmount = parseAmount(useWatch({ control, name: 'countedAmount' }));
  return (
    <Card>
      <AmountLine isTotal label={t('close.expected')} amount={expectedCash} />
      <Divider />
      <FormAmountField
        control={control}
        name="countedAmount"
        label={t('close.counted')}
        hint={t('close.hint')}
      />
      {countedAmount !== null && <DifferenceNotice difference={countedAmount - expectedCash} />}
      {countedAmount !== null && (
        <FormTextField control={control} name="note" label={t('common:fields.note')} isOptional />
      )}
    </Card>
  );
}

export function CloseDayScreen(): ReactNode {
  const { t } = useTranslation(['cash', 'common']);
  const { today } = useShop();
  const query = useLocalQuery(['daySummary'], getDaySummary);
  const [isRecounting, setIsRecounting] = useState(false);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { countedAmount: '', note: '' },
  });
  useDiscardGuard(formState.isDirty);
  const saveCount = useLocalMutation(closeDay, () => {
    reset();
    setIsRecounting(false);
  });
  const submitForm = handleSubmit(({ countedAmount, note }) =>
    saveCount({ countedAmount: parseAmount(countedAmount) ?? 0, note: note || null }),
  );
  const shownCount = isRecounting ? null : query.data?.lastCount;

  const footer = shownCount ? (
    <Row gap="sm">
      <Button
        grow
        size="large"
        variant="outline"
        label={t('close.recount')}
        onPress={() => setIsRecounting(true)}
      />
      <Button grow size="large" label={t('common:actions.done')} onPress={goBack} />
    </Row>
  ) : (
    <Button size="large" icon="moon" label={t('close.save')} onPress={submitForm} />
  );

  return (
    <Page
      title={t('close.title')}
      caption={formatDate(today, 'dddd, D MMMM')}
      footer={query.isSuccess && footer}
    >
      <QueryView query={query}>
        {(summary) => (
          <>
            {shownCount ? (
              <CountResult count={shownCount} cashOnHand={summary.expectedCash} />
            ) : (
              <CountForm control={control} expectedCash={summary.expectedCash} />
            )}
            <UnsyncedDevices devices={summary.unsyncedDevices} />
            <UnverifiedBankEntries entries={summary.unverifiedBankEntries} />
            <DayTotals summary={summary} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
