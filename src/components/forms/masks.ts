/** A mask only adds grouping. Text that it does not recognise stays as typed, for validation to explain. */
import { createNumberMask, formatWithMask } from 'react-native-mask-input';

import { formatPhone, parseBhutanPhone } from '@/domain/phone';

const THOUSANDS_MASK = createNumberMask({ delimiter: ',', precision: 0 });
const MOBILE_MASK = [/\d/, /\d/, ' ', /\d/, /\d/, ' ', /\d/, /\d/, ' ', /\d/, /\d/];

export function maskAmount(text: string): string {
  const [, whole, fraction = ''] = /^([\d,]+)(\.\d*)?$/.exec(text) ?? [];
  if (whole === undefined) return text;
  return formatWithMask({ text: whole.replaceAll(',', ''), mask: THOUSANDS_MASK }).masked + fraction;
}

export function maskPhone(text: string): string {
  const digits = text.replaceAll(' ', '');
  if (/^(1[67]|[78]7)\d{0,6}$/.test(digits))
    return formatWithMask({ text: digits, mask: MOBILE_MASK }).masked;
  const phoneE164 = parseBhutanPhone(text);
  return phoneE164 === null ? text : formatPhone(phoneE164);
}
