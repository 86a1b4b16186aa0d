import { useState } from 'react';

import { evaluateExpression } from '@/domain/keypad-expression';
import { formatAmountInput } from '@/domain/money';
import { playHaptic } from '@/feedback/haptics';

import { getAmountError } from './rules';

export interface KeypadAmount {
  expression: string;
  amount: number;
  error: string | undefined;
  setExpression(expression: string): void;
  /** Returns whether the amount can be saved, and shows its error until the next key if not. */
  validateAmount(): boolean;
}

/** The state that a `Keypad` and a `KeypadDisplay` share. */
export function useKeypadAmount(initialAmount = 0): KeypadAmount {
  const [state, setState] = useState({
    expression: initialAmount === 0 ? '' : formatAmountInput(initialAmount),
    isErrorShown: false,
  });
  const amount = evaluateExpression(state.expression);
  const error = getAmountError(amount);
  return {
    expression: state.expression,
    amount,
    error: state.isErrorShown ? error : undefined,
    setExpression: (expression) => setState({ expression, isErrorShown: false }),
    validateAmount: () => {
      if (error === undefined) return true;
      playHaptic('error');
      setState({ ...state, isErrorShown: true });
      return false;
    },
  };
}
