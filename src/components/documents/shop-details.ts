import { compact } from 'es-toolkit';

import { formatPhone } from '@/domain/phone';
import type { Settings } from '@/domain/records';

/** The address and phone on one line; empty when the shop has neither. */
export function formatShopContact({ address, phone }: Settings): string {
  return compact([address, phone && formatPhone(phone)]).join(' · ');
}

export function hasPaymentDetails({ paymentInstructions, paymentQrImage }: Settings): boolean {
  return Boolean(paymentInstructions || paymentQrImage);
}
