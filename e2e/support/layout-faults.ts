import type { Page } from '@playwright/test';

import type { Language } from '@/lib/languages';

import { TEXTS } from './app-actions';
import { type Box, type Container, type MeasuredText, measureTexts } from './text-measurement';

/** Pixels by which text may cross an edge, for rounding and side bearings. */
const TOLERANCE = 1.5;

const AXES = [
  { overflow: 'overflowX', start: 'left', end: 'right' },
  { overflow: 'overflowY', start: 'top', end: 'bottom' },
] as const;

const UNRESOLVED_VALUE_PATTERN = /{{|}}|\bundefined\b|\bNaN\b|\[object /;

function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

function hasArea({ left, top, right, bottom }: Box): boolean {
  return right - left > TOLERANCE && bottom - top > TOLERANCE;
}

/** True if a line crosses a clipping or painted edge that no scrolling brings it back inside. */
function isOutsideContainer({ lines, containers }: MeasuredText): boolean {
  return AXES.some(({ overflow, start, end }) => {
    let isInFlow = true;
    for (const container of containers) {
      if (['auto', 'scroll'].includes(container[overflow])) return false;
      const isBoundary = container[overflow] !== 'visible' || (isInFlow && container.isPainted);
      const isCrossing = (line: Box) =>
        line[start] < container.box[start] - TOLERANCE ||
        line[end] > container.box[end] + TOLERANCE;
      if (isBoundary && lines.some(isCrossing)) return true;
      isInFlow &&= !container.isAbsolute;
    }
    return false;
  });
}

/** Clips `text` by its own containers only, so two texts also compare below the fold. */
function listLinesVisibleBeside(text: MeasuredText, other: MeasuredText): Box[] {
  const isShared = ({ id }: Container) => other.containers.some((container) => container.id === id);
  const clipBoxes = text.containers
    .filter((container) => container.overflowY !== 'visible' && !isShared(container))
    .map((container) => container.box);
  return text.lines.map((line) => clipBoxes.reduce(intersectBoxes, line)).filter(hasArea);
}

function isOverlapping(first: MeasuredText, second: MeasuredText): boolean {
  if (first.layerId !== second.layerId) return false;
  const secondLines = listLinesVisibleBeside(second, first);
  return listLinesVisibleBeside(first, second).some((firstLine) =>
    secondLines.some((secondLine) => hasArea(intersectBoxes(firstLine, secondLine))),
  );
}

function listTranslations(value: object | string, key = ''): [key: string, text: string][] {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([childKey, child]) =>
    listTranslations(child, key ? `${key}.${childKey}` : childKey),
  );
}

/** Returns the translation keys and English texts that `language` must never show. */
function getUntranslatedTexts(language: Language): Set<string> {
  const listEntries = (texts: object) =>
    Object.values(texts).flatMap((namespace) => listTranslations(namespace));
  const translatedTexts = new Set(listEntries(TEXTS[language]).map(([, text]) => text));
  return new Set(
    listEntries(TEXTS.en)
      .flat()
      .filter((text) => text.length > 2 && !translatedTexts.has(text)),
  );
}

/** Describes each text that is clipped, truncated, split, overlapping or untranslated. */
export async function listLayoutFaults(page: Page, language: Language): Promise<string[]> {
  const texts = await page.evaluate(measureTexts);
  if (texts.length === 0) return ['blank: the screen has no text'];
  const untranslatedTexts = getUntranslatedTexts(language);

  return texts.flatMap((measured, index) => {
    const { text, isTruncated, isExcerpt, splitWords } = measured;
    const faults = texts
      .slice(index + 1)
      .filter((other) => isOverlapping(measured, other))
      .map((other) => `overlapping: "${text}" and "${other.text}"`);
    if (isTruncated && !isExcerpt) faults.push(`truncated: "${text}"`);
    if (!isTruncated && isOutsideContainer(measured)) faults.push(`overflowing: "${text}"`);
    if (untranslatedTexts.has(text) || UNRESOLVED_VALUE_PATTERN.test(text)) {
      faults.push(`untranslated: "${text}"`);
    }
    return [...faults, ...splitWords.map((word) => `split across lines: "${word}"`)];
  });
}
