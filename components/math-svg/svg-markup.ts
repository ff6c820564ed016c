import type { ThemeColors } from '@/lib/theme';

export interface Size {
  width: number;
  height: number;
}

/** The font size in points for which the server sizes notation. */
export const NOTATION_FONT_SIZE = 25;

/** Reads the numeric `width` and `height` attributes of the root element. */
export function getSvgSize(svg: string): Size {
  const rootTag = /<svg\b[^>]*>/.exec(svg)?.[0] ?? '';
  return {
    width: Number(/\swidth="([\d.]+)"/.exec(rootTag)?.[1] ?? 1),
    height: Number(/\sheight="([\d.]+)"/.exec(rootTag)?.[1] ?? 1),
  };
}

/** Replaces each `var(--token)`, which the native SVG renderer does not resolve. */
export function applySvgColors(svg: string, colors: ThemeColors): string {
  const colorsByToken: Partial<Record<string, string>> = colors;
  return svg.replace(
    /var\(--(\w+)\)/g,
    (_, token: string) => colorsByToken[token] ?? colors.foreground,
  );
}

/** Returns the largest scale up to `maximum` that fits, or `minimum` when none does. */
export function getFittedScale(
  contentLength: number,
  availableLength: number,
  { minimum, maximum }: { minimum: number; maximum: number },
): number {
  return Math.min(maximum, Math.max(minimum, availableLength / contentLength));
}
