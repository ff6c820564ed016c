import { createRequire } from 'node:module';
import path from 'node:path';

import { createWorker, OEM, PSM, type Word, type Worker } from 'tesseract.js';

import type { Language, Localized } from '../../learner';
import type { GrayImage } from '../image/gray-image';

const DATA_CODES: Localized = { en: 'eng', es: 'spa', zh: 'chi_sim', hi: 'hin' };

export interface RecognizedText {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  left: number;
  right: number;
}

export interface RecognizedWord extends RecognizedText {
  characters: RecognizedText[];
}

export interface RecognizeOptions {
  language: Language;
  /** The only characters that may be read. By default, all of the language's. */
  alphabet?: string;
}

/** Reads an image of one line. Calls must not overlap. */
export type RecognizeLine = (
  image: GrayImage,
  options: RecognizeOptions,
) => Promise<RecognizedWord[]>;

/** Loads the language data from its npm package, so nothing is downloaded or cached on disk. */
export function startTesseract(language: Language): Promise<Worker> {
  const code = DATA_CODES[language];
  const packageEntry = createRequire(import.meta.url).resolve(`@tesseract.js-data/${code}`);
  return createWorker(code, OEM.LSTM_ONLY, {
    langPath: path.join(path.dirname(packageEntry), '4.0.0_best_int'),
    cacheMethod: 'none',
    // A failed call rejects its promise. With no handler it would also throw, uncatchably.
    errorHandler: () => undefined,
  });
}

async function startLineReader(language: Language): Promise<Worker> {
  const worker = await startTesseract(language);
  // The raw mode skips Tesseract's own line finding, which discards short lines.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.RAW_LINE, tessedit_do_invert: '0' });
  return worker;
}

function encodePgm({ width, height, pixels }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

function convertResult({
  text,
  confidence,
  bbox,
}: Pick<Word, 'text' | 'confidence' | 'bbox'>): RecognizedText {
  return { text, confidence, left: bbox.x0, right: bbox.x1 };
}

export interface Recognizer {
  recognizeLine: RecognizeLine;
  close(): Promise<void>;
}

/** English stays loaded, since it reads all notation. One other language is loaded on demand. */
export async function createRecognizer(): Promise<Recognizer> {
  const englishWorker = await startLineReader('en');
  let other: { language: Language; worker: Worker } | null = null;

  async function getWorker(language: Language): Promise<Worker> {
    if (language === 'en') return englishWorker;
    if (other?.language !== language) {
      const replacedWorker = other?.worker;
      // If the new worker fails to start, the terminated one must not be used again.
      other = null;
      await replacedWorker?.terminate();
      other = { language, worker: await startLineReader(language) };
    }
    return other.worker;
  }

  return {
    async recognizeLine(image, { language, alphabet }) {
      const worker = await getWorker(language);
      await worker.setParameters({ tessedit_char_whitelist: alphabet ? `${alphabet} ` : '' });
      const { data } = await worker.recognize(encodePgm(image), {}, { text: false, blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .flatMap((line) => line.words)
        .map((word) => ({ ...convertResult(word), characters: word.symbols.map(convertResult) }));
    },
    async close() {
      await Promise.all([englishWorker.terminate(), other?.worker.terminate()]);
    },
  };
}
