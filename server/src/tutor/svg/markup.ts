/** The app replaces `var(--token)` with its theme's value. */
export type ColorToken =
  | 'foreground'
  | 'muted'
  | 'border'
  | 'background'
  | 'surface'
  | 'primary'
  | 'primaryText'
  | 'primaryTint'
  | 'onPrimary'
  | 'accent'
  | 'onAccent'
  | 'highlight'
  | 'success'
  | 'successTint';

export type Attributes = Record<string, string | number | undefined>;

export function formatColor(token: ColorToken): string {
  return `var(--${token})`;
}

export function formatNumber(value: number): string {
  if (!Number.isFinite(value)) throw new RangeError(`SVG value must be finite, received ${value}.`);
  return String(Math.round(value * 10) / 10);
}

/** Uses CDATA, because the XML parser of react-native-svg does not decode entities such as `&lt;`. */
export function escapeText(text: string): string {
  const printableText = text.replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, ' ');
  if (!/[<>&]/.test(printableText)) return printableText;
  return `<![CDATA[${printableText.replaceAll(']]>', ']] >')}]]>`;
}

/** `attributes` must not hold user input, and `content` is markup. */
export function createElement(name: string, attributes: Attributes, content = ''): string {
  let markup = `<${name}`;
  for (const [key, value] of Object.entries(attributes)) {
    if (value === undefined) continue;
    markup += ` ${key}="${typeof value === 'number' ? formatNumber(value) : value}"`;
  }
  return content === '' ? `${markup}/>` : `${markup}>${content}</${name}>`;
}

/** `width` and `height` are in points. */
export function createSvg(
  width: number,
  height: number,
  viewBox: number[],
  content: string,
): string {
  return createElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width,
      height,
      viewBox: viewBox.map(formatNumber).join(' '),
    },
    content,
  );
}
