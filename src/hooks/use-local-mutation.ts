import { isEqual } from 'es-toolkit';
import { useRef } from 'react';

import type { WriteContext } from '@/db/context';
import { CreditLimitError } from '@/domain/credit-limit';
import { formatAmount } from '@/domain/money';
import { getErrorMessage } from '@/feedback/error-message';
import { playHaptic } from '@/feedback/haptics';
import { requestOwnerApproval } from '@/feedback/prompts';
import { showErrorToast } from '@/feedback/toast';
import { i18n } from '@/locales';

import { useRuntime } from './use-runtime';
import { useShop } from './use-shop';

export const DOUBLE_TAP_WINDOW_MS = 1000;

function requestLimitApproval({ customerName, excess }: CreditLimitError): Promise<string | null> {
  playHaptic('warning');
  return requestOwnerApproval({
    title: i18n.t('creditLimit.title'),
    message: i18n.t('creditLimit.message', {
      name: customerName,
      limit: formatAmount(excess.limit),
      balance: formatAmount(excess.balance),
      excess: formatAmount(excess.excessAmount),
    }),
    confirmLabel: i18n.t('creditLimit.confirm'),
  });
}

/**
 * Returns a function that runs `write` as one action of the current member, then calls `onSaved`.
 * It asks for the owner when a credit limit is passed, shows any failure, and saves a double tap once.
 */
export function useLocalMutation<Input, Result>(
  write: (context: WriteContext, input: Input) => Result,
  onSaved?: (result: Result, input: Input) => void,
): (input: Input) => void {
  const { performAction, services } = useRuntime();
  const { member } = useShop();
  const lastSave = useRef<{ input: Input; savedAt: number } | null>(null);

  function isDoubleTap(input: Input): boolean {
    if (lastSave.current === null) return false;
    const elapsedMs = services.systemClock.getMonotonicTime() - lastSave.current.savedAt;
    return elapsedMs < DOUBLE_TAP_WINDOW_MS && isEqual(input, lastSave.current.input);
  }

  async function handleFailure(error: unknown, input: Input): Promise<void> {
    if (error instanceof CreditLimitError) {
      const ownerId = await requestLimitApproval(error);
      if (ownerId !== null) saveInput(input, ownerId);
    } else {
      services.reportError(error);
      showErrorToast(getErrorMessage(error));
    }
  }

  function saveInput(input: Input, limitApprovedBy?: string): void {
    if (isDoubleTap(input)) return;
    let result: Result;
    try {
      result = performAction(member, (context) => write(context, input), limitApprovedBy);
    } catch (error) {
      void handleFailure(error, input);
      return;
    }
    lastSave.current = { input, savedAt: services.systemClock.getMonotonicTime() };
    playHaptic('success');
    onSaved?.(result, input);
  }

  return (input) => saveInput(input);
}
