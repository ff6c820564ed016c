/** The entry of the OCR thread. */
import type { DetectRequest, PageReading } from '../tutor-engine';
import { readPage } from './read-page';
import { createRecognizer } from './recognition/recognizer';

export interface ReadPageTask {
  request: DetectRequest;
  /** Shared memory. The main thread sets element 0 to 1 to stop the task at its next line. */
  abortFlag: Int32Array;
}

const recognizerPromise = createRecognizer();

/** The pool's startup task. */
export async function waitForRecognizer(): Promise<void> {
  await recognizerPromise;
}

export async function readPageTask({ request, abortFlag }: ReadPageTask): Promise<PageReading> {
  const recognizer = await recognizerPromise;
  return readPage(request, (image, options) => {
    if (Atomics.load(abortFlag, 0) === 1) throw new Error('The page reading was aborted.');
    return recognizer.recognizeLine(image, options);
  });
}
