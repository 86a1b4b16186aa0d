import { yupResolver } from '@hookform/resolvers/yup';
import { mapValues, pick } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormAmountField } from '@/components/forms/form-fields';
import { formatOptionalAmount } from '@/components/forms/optional-amount';
import { optionalAmountRule } from '@/components/forms/rules';
import { MethodControl } from '@/components/transactions/method-control';
import { Button } from '@/components/ui/button';
import { AmountLine } from '@/components/ui/detail-line';
import { FieldFrame } from '@/components/ui/field-frame';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { formatAmount, parseAmount } from '@/domain/money';
import { MONEY_METHODS, PAYMENT_METHODS, type PaymentMethod } from '@/domain/records';
import { computeDraftAdvance, computeRemainder, computeTotal } from '@/domain/sale-draft';
import { useShop } from '@/hooks/use-shop';

import { DueDateField } from '../due-date-field';
import type { SaleFormProps } from '../use-sale-form';

const schema = object({ cash: optionalAmountRule, bank: optionalAmountRule, card: optionalAmountRule });

/** One sheet for a split payment and for an amount paid now, which is a split with the rest on credit. */
export function PaymentSheet({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  const { terms } = useShop();
  const { draft } = form;
  const { cash, bank, card } = draft.partPayments;
  const [method, setMethod] = useState(draft.method);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      cash: formatOptionalAmount(cash),
      bank: formatOptionalAmount(bank),
      card: formatOptionalAmount(card),
    },
  });
  const partMethods = MONEY_METHODS.filter((partMethod) => partMethod !== method);
  const partPayments = mapValues(
    pick(useWatch({ control }), partMethods),
    (text) => parseAmount(text ?? '') ?? 0,
  );
  const editedDraft = { ...draft, method, partPayments };
  const remainder = computeRemainder(editedDraft);
  const advanceUsed = computeDraftAdvance(editedDraft, form.customer?.balance ?? 0);

  function selectMethod(newMethod: PaymentMethod): void {
    // The field of the selected method is hidden, and so must not hold invalid text.
    if (newMethod !== 'credit') setValue(newMethod, '');
    setMethod(newMethod);
  }

  return (
    <Sheet
      title={draft.method === 'credit' ? t('payment.paidNow', terms) : t('payment.splitTitle')}
      hasUnsavedInput={formState.isDirty}
      onClose={form.closeSheet}
    >
      <Text color="secondary">{t('payment.partsHint', { total: formatAmount(computeTotal(draft)) })}</Text>
      <Row gap="sm" align="flex-start">
        {partMethods.map((name) => (
          <Column key={name} grow>
            <FormAmountField
              control={control}
              name={name}
              label={t(`common:methods.${name}`)}
              prefix={undefined}
            />
          </Column>
        ))}
      </Row>
      <FieldFrame label={t('payment.restBy')}>
        <MethodControl methods={PAYMENT_METHODS} value={method} onChange={selectMethod} />
      </FieldFrame>
      {advanceUsed > 0 && <AmountLine label={t('document.advanceUsed')} amount={advanceUsed} />}
      {remainder < 0 ? (
        <Notice tone="negative" message={t('errors.paymentsExceedTotal')} />
      ) : (
        <AmountLine isTotal label={t(`payment.rest.${method}`, terms)} amount={remainder - advanceUsed} />
      )}
      {method === 'credit' && <DueDateField form={form} />}
      <Button
        size="large"
        label={t('common:actions.done')}
        disabled={remainder < 0}
        onPress={handleSubmit(() => form.setPayment({ method, partPayments }))}
      />
    </Sheet>
  );
}
