export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** An ancestor of a text, as far as it affects where the text is visible. */
export interface Container {
  box: Box;
  overflowX: string;
  overflowY: string;
  /** Has a background or a border, so text that crosses its edge looks misplaced. */
  isPainted: boolean;
  isAbsolute: boolean;
  /** The same number for the same element. */
  id: number;
}

export interface MeasuredText {
  text: string;
  lines: Box[];
  /** From the text's own element up to the root. */
  containers: Container[];
  /** Identifies the sheet or card that covers the screen, or is -1 for the screen itself. */
  layerId: number;
  isTruncated: boolean;
  /** The text is an excerpt in a button whose accessibility label has all of it. */
  isExcerpt: boolean;
  splitWords: string[];
}

/**
 * Measures each rendered text and placeholder, including those scrolled out of view. It runs in
 * the page through `page.evaluate`, so it cannot refer to anything outside its own body.
 */
export function measureTexts(): MeasuredText[] {
  const elements = Array.from(document.body.querySelectorAll('*'));
  const elementIds = new Map(elements.map((element, index) => [element, index]));
  const getId = (element: Element | null) => (element && elementIds.get(element)) ?? -1;

  function listContainers(element: Element | null): Container[] {
    if (!element) return [];
    const style = getComputedStyle(element);
    const { left, top, right, bottom } = element.getBoundingClientRect();
    const container = {
      box: { left, top, right, bottom },
      overflowX: style.overflowX,
      overflowY: style.overflowY,
      isPainted: style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.borderTopWidth !== '0px',
      isAbsolute: style.position === 'absolute',
      id: getId(element),
    };
    const ancestors = style.position === 'fixed' ? [] : listContainers(element.parentElement);
    return style.display === 'contents' ? ancestors : [container, ...ancestors];
  }

  /** Returns one box a line. Its height is the font size, without the font's empty margins. */
  function measureLines(node: Text, start: number, end: number): Box[] {
    const fontSize = parseFloat(getComputedStyle(node.parentElement ?? document.body).fontSize);
    // SVG text is laid out in its own units.
    const scale =
      node.parentElement instanceof SVGGraphicsElement ? node.parentElement.getScreenCTM()?.a : 1;
    const lineHeight = fontSize * (scale ?? 1);
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return Array.from(range.getClientRects()).map(({ left, right, top, height }) => {
      const middle = top + height / 2;
      return { left, right, top: middle - lineHeight / 2, bottom: middle + lineHeight / 2 };
    });
  }

  function measureNode(node: Text, element: Element) {
    const style = getComputedStyle(element);
    const measureMatch = ({ 0: match, index }: RegExpExecArray) =>
      measureLines(node, index, index + match.length);
    // Chinese may break between any two characters, and a web address anywhere.
    const words = [...node.data.matchAll(/www\.\S+|[\p{sc=Latin}\p{sc=Devanagari}\d]+/gu)];
    return {
      text: node.data,
      // Spaces are left out, because one at the end of a line hangs outside its element.
      lines: [...node.data.matchAll(/\S+/g)].flatMap(measureMatch),
      isTruncated:
        style.textOverflow === 'ellipsis' &&
        (element.scrollWidth > element.clientWidth ||
          element.scrollHeight > element.clientHeight + parseFloat(style.fontSize) / 2),
      splitWords: words
        .filter((word) => !word[0].startsWith('www.'))
        .filter((word) => new Set(measureMatch(word).map((line) => line.top)).size > 1)
        .map(([word]) => word),
    };
  }

  function measurePlaceholder(input: HTMLInputElement) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context.');
    context.font = font;
    const contentWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    const isTruncated = context.measureText(input.placeholder).width > contentWidth;
    return { text: input.placeholder, lines: [], isTruncated, splitWords: [] };
  }

  // An inactive tab stays in the page, behind the active one.
  const inactiveTabs = elements.filter((element) => getComputedStyle(element).zIndex === '-1');

  return elements
    .filter((element) => !inactiveTabs.some((tab) => tab.contains(element)))
    .filter((element) => element.checkVisibility({ opacityProperty: true }))
    .flatMap((element) => {
      const measurements = Array.from(element.childNodes)
        .filter((node): node is Text => node instanceof Text && node.data.trim() !== '')
        .map((node) => measureNode(node, element));
      if (element instanceof HTMLInputElement && element.placeholder && !element.value) {
        measurements.push(measurePlaceholder(element));
      }
      const buttonLabel = element.closest('button, [role=button]')?.ariaLabel ?? '';
      return measurements.map((measurement) => ({
        ...measurement,
        containers: listContainers(element),
        layerId: getId(element.closest('[aria-modal], [data-testid=safety-card]')),
        isExcerpt: buttonLabel !== measurement.text && buttonLabel.includes(measurement.text),
      }));
    });
}
