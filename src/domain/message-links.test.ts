import { buildSmsUrl, buildWhatsAppUrl } from './message-links';

test('a WhatsApp link has the number without a plus sign and the encoded message', () => {
  expect(buildWhatsAppUrl('+97517123456', 'A & B\n+5#')).toBe(
    'https://wa.me/97517123456?text=A%20%26%20B%0A%2B5%23',
  );
});

test('an SMS link has the E.164 number and the encoded message', () => {
  expect(buildSmsUrl('+97517123456', 'A & B')).toBe('sms:+97517123456?body=A%20%26%20B');
});
