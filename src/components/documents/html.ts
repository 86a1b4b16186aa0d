import { escape } from 'es-toolkit';

/** Markup whose text is already escaped. Only the `html` tag creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | Html | Html[] | false | null;

function toMarkup(value: HtmlValue | undefined): string {
  if (!value) return '';
  if (typeof value === 'string') return escape(value);
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/** A template tag that escapes every interpolated string, and omits false and null. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join('') };
}
