/** Markup that is safe to embed. Only the `html` tag creates it. */
class Html {
  constructor(readonly markup: string) {}
}
export type { Html };

type HtmlValue = Html | string | false | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return (value || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, and omits `false` and `undefined`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(literals.map((literal, index) => literal + renderValue(values[index])).join(''));
}
