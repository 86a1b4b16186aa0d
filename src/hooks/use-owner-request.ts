import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getErrorMessage } from '@/feedback/error-message';
import { requestConfirmation } from '@/feedback/prompts';
import { showErrorToast } from '@/feedback/toast';
import { i18n } from '@/locales';
import { type OwnerContext, sendOwnerRequest } from '@/runtime/owner-request';

import { useRuntime } from './use-runtime';
import { useShop } from './use-shop';

type OwnerRequest<Input, Result> = (context: OwnerContext, input: Input) => Promise<Result>;

/** The server's check of the PIN issues a new owner token. */
function requestOwnerPin(ownerName: string): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('settings:gate.renewTitle'),
    message: i18n.t('settings:gate.renewMessage'),
    confirmLabel: i18n.t('auth:approval.hint', { name: ownerName }),
    needsPin: true,
  });
}

/** Returns a function that runs `request` with the owner token, and asks for the PIN when that has expired. */
export function useOwnerRequest<Result, Input = void>(
  request: OwnerRequest<Input, Result>,
): (input: Input) => Promise<Result> {
  const runtime = useRuntime();
  const { member } = useShop();
  return (input) =>
    sendOwnerRequest(
      runtime,
      (client) => request({ runtime, actor: member, client }, input),
      () => requestOwnerPin(member.name),
    );
}

/** `useOwnerRequest` as a mutation that shows its failure in a toast. */
export function useOwnerMutation<Result, Input = void>(
  request: OwnerRequest<Input, Result>,
  onSuccess?: () => void,
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: useOwnerRequest(request),
    onSuccess,
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
}
