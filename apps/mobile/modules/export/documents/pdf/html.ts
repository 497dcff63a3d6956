import escapeHtml from 'escape-html';

/** Markup that is inserted as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | Html[] | false;

function toMarkup(value: HtmlValue): string {
  if (typeof value === 'string') return escapeHtml(value);
  if (typeof value === 'number') return String(value);
  if (value === false) return '';
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/** A template tag that escapes every string, so that the user's text cannot become markup. */
export function markup(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}
