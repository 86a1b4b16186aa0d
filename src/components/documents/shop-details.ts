import { compact } from 'es-toolkit';

import type { Shop } from '@/db/repositories/shop';
import { formatPhone } from '@/domain/phone';
import type { Settings } from '@/domain/records';
import { i18n } from '@/locales';

/** The address and phone on one line; empty when the shop has neither. */
export function formatShopContact({ address, phone }: Settings): string {
  return compact([address, phone && formatPhone(phone)]).join(' · ');
}

export function hasPaymentDetails({ paymentInstructions, paymentQrImage }: Settings): boolean {
  return Boolean(paymentInstructions || paymentQrImage);
}

/** The end of a text message to a customer: how to pay, then the shop's name and phone. */
export function formatMessageFooter({ business, settings: { paymentInstructions, phone } }: Shop): string {
  return compact([
    paymentInstructions && `${i18n.t('statements:document.howToPay')}: ${paymentInstructions}`,
    compact([business.name, phone && formatPhone(phone)]).join(', '),
  ]).join('\n\n');
}
