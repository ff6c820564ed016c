import { MathJaxMhchemFontExtension } from '@mathjax/mathjax-mhchem-font-extension/js/svg.js';
import { MathJaxTexFont } from '@mathjax/mathjax-tex-font/js/svg.js';
import type { LiteDocument } from '@mathjax/src/js/adaptors/lite/Document.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import type { LiteText } from '@mathjax/src/js/adaptors/lite/Text.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import type { UnknownBBox } from '@mathjax/src/js/output/common.js';
import { SVG } from '@mathjax/src/js/output/svg.js';

import { estimateTextWidth } from '../svg/text-width';
import { createTexInput } from './tex-input';

/** Points per em. The app scales the result for other sizes. */
export const FONT_SIZE = 25;

/** In em. System fonts look larger than the TeX font at the same size. */
export const NATIVE_TEXT_SIZE = 0.85;

/** In points. Slightly wider than a phone's board, since a small shrink reads better than a break. */
const LINE_WIDTH = 380;

/** A break inside a cell would look like another row, so these are scrolled instead. */
const MATRIX_ENVIRONMENT = /\\begin\{(?:\w?matrix|array)\}/;
const UNLIMITED_WIDTH = 1e6;

const X_HEIGHT = 0.442;

class SvgOutput extends SVG<LiteElement, LiteText, LiteDocument> {
  /** The default counts combining marks as full characters, and caches every string forever. */
  override measureTextNodeWithCache(_node: LiteElement, text: string): UnknownBBox {
    return { w: estimateTextWidth(text, NATIVE_TEXT_SIZE), h: 0.9, d: 0.3 };
  }
}

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

// The TeX font has no dynamically loaded ranges, so conversion is synchronous.
MathJaxTexFont.addExtension(MathJaxMhchemFontExtension);

const mathDocument = mathjax.document('', {
  InputJax: createTexInput(),
  OutputJax: new SvgOutput({
    fontData: MathJaxTexFont,
    fontCache: 'none',
    displayOverflow: 'linebreak',
    displayAlign: 'left',
    linebreaks: { inline: false, lineleading: 0.4 },
  }),
});

/** Returns MathJax's `<svg>` element, whose coordinates are in thousandths of an em. */
export function typesetTex(tex: string): LiteElement {
  const container = mathDocument.convert(tex, {
    display: true,
    em: FONT_SIZE,
    ex: FONT_SIZE * X_HEIGHT,
    containerWidth: MATRIX_ENVIRONMENT.test(tex) ? UNLIMITED_WIDTH : LINE_WIDTH,
  }) as LiteElement;
  return adaptor.firstChild(container) as LiteElement;
}
