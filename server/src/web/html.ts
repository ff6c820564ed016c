import escapeHtml from 'escape-html';

/** Markup that is safe to send. Only the `html` tag and static source text produce it. */
export class Html {
  constructor(readonly markup: string) {}
}

type Interpolation = Html | string | number | null | undefined | false | Interpolation[];

function renderInterpolation(value: Interpolation): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderInterpolation).join('');
  return value === null || value === undefined || value === false ? '' : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderInterpolation)));
}
