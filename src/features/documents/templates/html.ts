/** Markup that `html` has already escaped. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | Html[] | string | null | undefined | false;

const replacements: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
  '\n': '<br>',
};

function toMarkup(value: HtmlValue): string {
  if (!value) {
    return '';
  }
  if (typeof value === 'string') {
    return value.replace(/[&<>"'\n]/g, (character) => replacements[character] ?? character);
  }
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/** A template tag that escapes every string and keeps its line breaks. Empty values are omitted. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join('') };
}
