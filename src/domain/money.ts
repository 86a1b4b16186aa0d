/** Amounts are integer chhertum; 100 chhertum are 1 ngultrum. */
export const CHHERTUM_PER_NGULTRUM = 100;
export const MAX_AMOUNT = 9_999_999_999;

const groupingFormat = new Intl.NumberFormat('en-US');
const AMOUNT_PATTERN = /^(?:nu\.?\s*)?(\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/i;

function formatChhertumDigits(amount: number): string {
  return String(Math.abs(amount) % CHHERTUM_PER_NGULTRUM).padStart(2, '0');
}

function getWholeNgultrum(amount: number): number {
  return Math.floor(Math.abs(amount) / CHHERTUM_PER_NGULTRUM);
}

/** Formats 125000 as "1,250.00", without sign or currency. */
export function formatAmountDigits(amount: number): string {
  return `${groupingFormat.format(getWholeNgultrum(amount))}.${formatChhertumDigits(amount)}`;
}

/** Formats 125000 as "Nu 1,250.00". */
export function formatAmount(amount: number): string {
  return `${amount < 0 ? '−' : ''}Nu ${formatAmountDigits(amount)}`;
}

/** Formats 125050 as "1250.50" and 125000 as "1250": the initial text of an amount input. */
export function formatAmountInput(amount: number): string {
  const fraction = amount % CHHERTUM_PER_NGULTRUM === 0 ? '' : `.${formatChhertumDigits(amount)}`;
  return `${getWholeNgultrum(amount)}${fraction}`;
}

/** Parses ngultrum in Western or Indian digit grouping. Returns null for any other `text`. */
export function parseAmount(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.trim());
  const [, whole = '', fraction = ''] = match ?? [];
  if (whole === '' && fraction === '') return null;
  return Number(whole.replaceAll(',', '')) * CHHERTUM_PER_NGULTRUM + Number(fraction.padEnd(2, '0'));
}

export function assertValidAmount(amount: number, minAmount = 1): void {
  if (!Number.isInteger(amount) || amount < minAmount || amount > MAX_AMOUNT) {
    throw new RangeError(`amount must be an integer from ${minAmount} to ${MAX_AMOUNT}, got ${amount}`);
  }
}
