import { BUSINESS_PROFILES } from '@/constants/business-types';
import { createTheme } from '@/constants/theme';
import type { Shop } from '@/db/repositories/shop';
import { i18n } from '@/locales';

import { type Html, html } from './html';
import { formatShopContact, hasPaymentDetails } from './shop-details';

interface DocumentPage {
  shop: Shop;
  title: string;
  /** The date or period. */
  caption: string;
  showsPaymentDetails?: boolean;
  /** Can use `table`, `h2` and the classes `row`, `overline`, `muted`, `figure`, `number`, `nowrap` and `total`. */
  body: Html;
}

function renderStyles({ business }: Shop): Html {
  const { colors } = createTheme('light', BUSINESS_PROFILES[business.type].accent);
  // prettier-ignore
  return html`<style>
    @page { size: A4; margin: 14mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font: 10pt/1.5 Inter, Roboto, -apple-system, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
    header, footer { padding: 14pt 16pt; border-radius: 8pt; break-inside: avoid; }
    header { background: ${colors.accentFill}; color: ${colors.onAccent}; }
    footer { background: ${colors.inset}; }
    footer p { white-space: pre-line; }
    footer img { width: 110pt; height: 110pt; object-fit: contain; }
    main > *, footer { margin-top: 14pt; }
    h1, .figure { font-size: 18pt; font-weight: 700; }
    h2 { font-size: 13pt; }
    table { width: 100%; border-collapse: collapse; }
    tr { break-inside: avoid; }
    th, td { padding: 4pt 6pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${colors.border}; }
    th { background: ${colors.inset}; white-space: nowrap; }
    th, .overline { font-size: 8pt; font-weight: 600; letter-spacing: 0.4pt; text-transform: uppercase; }
    th, .overline, .muted { color: ${colors.secondary}; }
    .row { display: flex; justify-content: space-between; gap: 16pt; }
    .number { text-align: right; font-variant-numeric: tabular-nums; }
    .number, .nowrap { white-space: nowrap; }
    .total { break-before: avoid; font-weight: 700; }
    .total td { border-top: 1pt solid ${colors.text}; border-bottom: 0; }
  </style>`;
}

function renderPaymentDetails({ settings: { paymentInstructions, paymentQrImage } }: Shop): Html {
  return html`<footer class="row">
    <div>
      <div class="overline">${i18n.t('statements:document.howToPay')}</div>
      <p>${paymentInstructions}</p>
    </div>
    ${paymentQrImage && html`<img src="${paymentQrImage}" alt="${i18n.t('statements:document.qrCode')}" />`}
  </footer>`;
}

/** The print form of `DocumentPaper`: a complete A4 page for `sharing.renderPdf`. */
export function renderDocumentPage({
  shop,
  title,
  caption,
  showsPaymentDetails = true,
  body,
}: DocumentPage): string {
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${renderStyles(shop)}
      </head>
      <body>
        <header class="row">
          <div>
            <h1>${shop.business.name}</h1>
            <p>${formatShopContact(shop.settings)}</p>
          </div>
          <div class="number">
            <h2>${title}</h2>
            <p>${caption}</p>
          </div>
        </header>
        <main>${body}</main>
        ${showsPaymentDetails && hasPaymentDetails(shop.settings) && renderPaymentDetails(shop)}
      </body>
    </html>`.markup;
}
