import { sum } from 'es-toolkit';

import { computeLineAmount, QUANTITY_SCALE } from './line-items';
import { CHHERTUM_PER_NGULTRUM, parseAmount } from './money';

export type KeypadKey = `${number}` | '.' | '+' | '×' | 'backspace' | 'clear';

/** One whole digit more than the largest amount has, so that an oversized amount gets a message. */
const OPERAND_PATTERN = /^\d{0,9}(\.\d{0,2})?$/;
const MAX_EXPRESSION_LENGTH = 200;

function appendOperator(expression: string, operator: string): string {
  return expression === '' ? '' : expression.replace(/[+×.]$/, '') + operator;
}

function appendToOperand(expression: string, characters: string): string {
  const operandIndex = expression.search(/[\d.]*$/);
  const operand = (expression.slice(operandIndex) + characters).replace(/^0+(?=\d)/, '').replace(/^\./, '0.');
  return OPERAND_PATTERN.test(operand) ? expression.slice(0, operandIndex) + operand : expression;
}

/** Returns `expression` after a key press. A key that would make it malformed changes nothing. */
export function applyKey(expression: string, key: KeypadKey): string {
  if (key === 'clear') return '';
  if (key === 'backspace') return expression.slice(0, -1);
  if (expression.length >= MAX_EXPRESSION_LENGTH) return expression;
  return key === '+' || key === '×' ? appendOperator(expression, key) : appendToOperand(expression, key);
}

function multiplyOperands(term: string): number {
  const [first = 0, ...others] = term.split('×').flatMap((operand) => parseAmount(operand) ?? []);
  const toQuantity = (amount: number): number => amount * (QUANTITY_SCALE / CHHERTUM_PER_NGULTRUM);
  return others.reduce((product, operand) => computeLineAmount(toQuantity(operand), product), first);
}

/** Evaluates "3×45+120" to chhertum. A trailing operator is ignored. */
export function evaluateExpression(expression: string): number {
  return sum(expression.split('+').map(multiplyOperands));
}

export function hasOperator(expression: string): boolean {
  return /[+×]/.test(expression);
}

export function formatExpression(expression: string): string {
  return expression.replace(/[+×]/g, ' $& ').trim();
}
