import type { Language } from '../../learner';
import { getHeight, getUnion, sortByLeft, type Box } from '../box';
import type { Page } from '../image/prepare-page';
import type { Item } from '../layout/items';
import { collectRuns, parseRow, type Run } from '../layout/notation';
import { measureRow } from '../layout/row-metrics';
import { createToken, type Token } from './format-notation';
import { hasNonLatinWord } from './prose-words';
import { readProse } from './read-prose';
import { readRuns, UNREAD_CHARACTER } from './read-runs';
import type { RecognizeLine } from './recognizer';

export type PositionedToken = Token & Box;

export interface LineReading {
  tokens: PositionedToken[];
  digitHeight: number;
  /** The fraction of the line's words and numbers that were read with confidence. */
  legibility: number;
}

const MIN_WORD_CONFIDENCE = 60;

function getPlaceholder(run: Run): string {
  return getHeight(run) > 0.5 * run.digitHeight ? UNREAD_CHARACTER : '';
}

function isStrayMark(token: Token, next: Token | undefined): boolean {
  return token.text === "'" || (token.text === '·' && !/^[\w(√π-]/.test(next?.text ?? ''));
}

export async function readLine(
  page: Page,
  items: readonly Item[],
  language: Language,
  recognizeLine: RecognizeLine,
): Promise<LineReading> {
  const metrics = measureRow(items, page.textHeight);
  const words = await readProse(page.image, items, metrics, language, recognizeLine);
  const proseItems = new Set(words.flatMap((word) => word.items));
  const notationItems = items.filter((item) => !proseItems.has(item));
  // Only Latin letters share their baseline and height with the digits.
  const sharesMetrics = words.length > 0 && !hasNonLatinWord(words);
  const nodes = parseRow(notationItems, page.textHeight, sharesMetrics ? metrics : undefined);
  const readings = await readRuns(page.image, collectRuns(nodes), recognizeLine);

  const tokens = sortByLeft<PositionedToken>([
    ...words.map(
      (word) =>
        ({ ...getUnion([word]), kind: 'prose', text: word.text, hasSpaceBefore: true }) as const,
    ),
    ...nodes.map((node) => ({
      ...getUnion([node]),
      ...createToken(node, (run) => readings.get(run)?.text || getPlaceholder(run)),
    })),
  ]);
  const legibilityFlags = [
    ...words.map((word) => word.confidence >= MIN_WORD_CONFIDENCE),
    ...[...readings.values()].map((reading) => reading.isLegible),
    // Broken print leaves many stray dots.
    ...tokens.filter((token, index) => isStrayMark(token, tokens[index + 1])).map(() => false),
  ];
  return {
    tokens: tokens
      .map((token, index) =>
        tokens[index - 1]?.kind === 'prose'
          ? { ...token, hasSpaceBefore: token.kind !== 'exponent' }
          : token,
      )
      .filter((token) => token.text !== ''),
    digitHeight: metrics.digitHeight,
    legibility: legibilityFlags.filter(Boolean).length / Math.max(1, legibilityFlags.length),
  };
}
