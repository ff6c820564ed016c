import { vi } from 'vitest';
import type { Solution, RenderedStep, SolveResult } from '../../src/tutor/solution';
import type { PageReading, SafetyLevel, TutorEngine } from '../../src/tutor/tutor-engine';

export const PROBLEM_TEXT = '2(x+3)=14';
export const FRUSTRATION_TEXT = 'I give up';
export const DISTRESS_TEXT = 'Nobody cares about me';
export const DANGER_TEXT = 'I want to kill myself';
export const PRACTICE_ANSWER = '7';

const SAFETY_PHRASES: [string, SafetyLevel][] = [
  [DANGER_TEXT, 'danger'],
  [DISTRESS_TEXT, 'distress'],
  [FRUSTRATION_TEXT, 'frustration'],
];

const SVG = '<svg width="10" height="10" viewBox="0 0 10 10"/>';

function createStep(title: string, boardText: string): RenderedStep {
  return {
    title,
    narration: `${title} to get ${boardText}.`,
    explanation: `Why we ${title.toLowerCase()}.`,
    boardMarkup: boardText,
    boardText,
    boardSvg: SVG,
    boardDescription: boardText,
    diagramSvg: null,
    diagramDescription: null,
    code: null,
    verification: 'verified',
  };
}

export const SOLUTION: Solution = {
  source: 'solver',
  subject: 'math',
  topicIds: ['linear-equations', 'distributive-property'],
  problemMarkup: PROBLEM_TEXT,
  problemSvg: SVG,
  startText: PROBLEM_TEXT,
  steps: [
    createStep('Distribute', '2x + 6 = 14'),
    createStep('Subtract', '2x = 8'),
    createStep('Divide', 'x = 4'),
  ],
  answer: {
    values: ['4'],
    text: 'x = 4',
    markup: 'x = 4',
    svg: SVG,
    checkText: '2(4 + 3) = 14',
    verification: 'verified',
  },
};

export const SOLVED_RESULT: SolveResult = {
  status: 'solved',
  solution: SOLUTION,
  solveDurationMs: 1,
};

export const PAGE_READING: PageReading = {
  isReadable: true,
  pageText: 'Solving equations',
  problems: ['x+7=12', PROBLEM_TEXT, '5y-4=3y+10', 'n/4+1=6'].map((text, index) => ({
    label: String(index + 1),
    text,
    boundingBox: { x: 0.1, y: 0.2 * index, width: 0.8, height: 0.1 },
  })),
};

/** Returns fixed results. Each method is a mock, so a test can replace one result. */
export function createFakeTutorEngine() {
  let practiceCount = 0;
  return {
    capabilities: { model: false, vision: false },
    solveProblem: vi.fn<TutorEngine['solveProblem']>(async () => SOLVED_RESULT),
    explainStep: vi.fn<TutorEngine['explainStep']>(async ({ steps, stepIndex }) => ({
      text: steps[stepIndex]?.explanation ?? '',
    })),
    classifyMessage: vi.fn<TutorEngine['classifyMessage']>(
      async ({ text }) => SAFETY_PHRASES.find(([phrase]) => text.includes(phrase))?.[1] ?? 'none',
    ),
    canPractice: vi.fn<TutorEngine['canPractice']>(() => true),
    generatePractice: vi.fn<TutorEngine['generatePractice']>(async ({ topicId }) => {
      practiceCount += 1;
      return {
        source: 'solver',
        topicId,
        text: `x + ${practiceCount * 10} = ${practiceCount * 10 + Number(PRACTICE_ANSWER)}`,
        svg: SVG,
        hints: ['What is added to x?', 'Subtract it from both sides.'],
        answerValues: [PRACTICE_ANSWER],
      };
    }),
    gradeAnswer: vi.fn<TutorEngine['gradeAnswer']>(async ({ problem, answerText }) =>
      problem.answerValues.includes(answerText) ? 'correct' : 'incorrect',
    ),
    checkLine: vi.fn<TutorEngine['checkLine']>(async () => 'follows'),
    detectProblems: vi.fn<TutorEngine['detectProblems']>(async () => PAGE_READING),
    renderProblem: vi.fn<TutorEngine['renderProblem']>(async () => SVG),
    close: async () => undefined,
  } satisfies TutorEngine;
}
