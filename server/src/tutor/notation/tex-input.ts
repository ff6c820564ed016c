import { AbstractMmlTokenNode, type MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/base/BaseConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/braket/BraketConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import { Configuration } from '@mathjax/src/js/input/tex/Configuration.js';
import '@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js';
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js';
import type ParseOptions from '@mathjax/src/js/input/tex/ParseOptions.js';
import type TexParser from '@mathjax/src/js/input/tex/TexParser.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import { CommandMap } from '@mathjax/src/js/input/tex/TokenMap.js';

import { formatColor } from '../svg/markup';
import { NotationError } from './notation-error';

export const HIGHLIGHT_COLOR = formatColor('highlight');

const APP_PACKAGE = 'chalkstep';

/** None of these defines macros, loads other packages, or sets links, styles or colours. */
const PACKAGES = [
  'base',
  'ams',
  'boldsymbol',
  'braket',
  'cancel',
  'gensymb',
  'mhchem',
  'textmacros',
];

/** These keep state from one formula to the next, or need a page to lay out. */
const REJECTED_COMMANDS = ['DeclareMathOperator', 'label', 'ref', 'eqref', 'tag'];

/** A letter that the TeX font lacks: accented Latin, Han, Devanagari. */
const NATIVE_LETTER = /(?![\p{ASCII}\p{Script=Greek}\p{Script=Common}])\p{L}/u;

/** Math mode sets each character apart, which detaches these marks from their consonants. */
const DEVANAGARI_MARK = /(?=\p{M})\p{Script=Devanagari}/u;

function parseHighlight(parser: TexParser): void {
  // Unlike a TeX group, mstyle keeps the spacing of a leading operator, as in `6 \highlight{- 6}`.
  const content = parser.ParseArg(parser.currentCS);
  parser.Push(parser.create('node', 'mstyle', [content], { mathcolor: HIGHLIGHT_COLOR }));
}

function rejectCommand(parser: TexParser): never {
  throw new NotationError(`${parser.currentCS} is not supported.`);
}

/** Makes MathJax emit such text as one run, which the phone shapes with its own fonts. */
function markNativeText({ data }: { data: ParseOptions }): void {
  data.root.walkTree((node: MmlNode) => {
    if (!(node instanceof AbstractMmlTokenNode)) return;
    const text = node.getText();
    if (node.isKind('mtext') && NATIVE_LETTER.test(text)) {
      node.attributes.unset('mathvariant');
      node.attributes.set('fontfamily', 'sans-serif');
    } else if (DEVANAGARI_MARK.test(text)) {
      throw new NotationError('Devanagari words must be inside \\text{...}.');
    }
  });
}

new CommandMap(APP_PACKAGE, {
  highlight: parseHighlight,
  ...Object.fromEntries(REJECTED_COMMANDS.map((name) => [name, rejectCommand])),
});

Configuration.create(APP_PACKAGE, {
  handler: { macro: [APP_PACKAGE] },
  postprocessors: [markNativeText],
  priority: 1,
});

export function createTexInput<Element, Text, Document>(): TeX<Element, Text, Document> {
  return new TeX({
    packages: [...PACKAGES, APP_PACKAGE],
    formatError(_input: unknown, error: { message: string }): never {
      throw new NotationError(error.message);
    },
  });
}
