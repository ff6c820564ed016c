import type {
  PathItem,
  Photo,
  PracticeProblem,
  SafetyCard,
  Session,
  SessionAnswer,
  SessionEvent,
  SessionSummary,
  Step,
  Topic,
  Video,
} from '@/lib/api/lesson-types';

export const NO_SAFETY_CONCERN = { safetyLevel: 'none', safetyCard: null, encouragement: null };

export const TOPIC: Topic = { id: 'linear-equations', name: 'Linear equations', subject: 'math' };

export const ANSWER: SessionAnswer = {
  values: ['4'],
  text: 'x = 4',
  svg: null,
  checkText: '2(4 + 3) = 14',
  verification: 'verified',
};

export const DANGER_CARD: SafetyCard = {
  eventId: 'event-1',
  level: 'danger',
  title: "I'm really glad you told me.",
  body: 'Please talk to an adult you trust.',
  crisisLineNote: 'You can call or text 988 at any hour.',
  emergencyNote: 'Outside the US and Canada, call your local emergency number.',
  audioPath: '/card.wav',
};

export const DANGER_REPLY = { safetyLevel: 'danger', safetyCard: DANGER_CARD, encouragement: null };

export const FRUSTRATION_REPLY = {
  safetyLevel: 'frustration',
  safetyCard: null,
  encouragement: {
    text: 'This one is tricky. We can do it together.',
    audioPath: '/encouragement.wav',
  },
};

export function createStep(index: number, overrides: Partial<Step> = {}): Step {
  const number = index + 1;
  return {
    index,
    title: `Title ${number}`,
    narration: `Narration ${number}`,
    explanation: `Stored explanation ${number}`,
    boardMarkup: 'x',
    boardSvg: '<svg width="100" height="25" viewBox="0 0 100 25"><path d="M0 0h9"/></svg>',
    boardDescription: `Line ${number}`,
    diagramSvg: null,
    diagramDescription: null,
    code: null,
    verification: 'verified',
    canTryNextLine: true,
    audioPath: `/step-${number}.wav`,
    ...overrides,
  };
}

export function createSession(overrides: Partial<Session> = {}): Session {
  return {
    id: 'session-1',
    status: 'done',
    failureCode: null,
    canRetry: false,
    language: 'en',
    createdAt: '2027-01-08T16:12:00.000Z',
    endedAt: null,
    currentStep: 0,
    problem: { text: '2(x+3)=14', svg: null, inputKind: 'text', photoId: null, pageIndex: null },
    subject: 'math',
    topics: [TOPIC],
    practiceTopicId: TOPIC.id,
    answer: ANSWER,
    steps: [createStep(0), createStep(1), createStep(2)],
    ...overrides,
  };
}

/** Returns the events that a new socket receives for a finished session. */
export function createSessionEvents({ steps, ...session }: Session): SessionEvent[] {
  return [
    ...steps.map((step) => ({ type: 'step' as const, step, stepCount: steps.length })),
    { type: 'done', session },
  ];
}

export function createPhoto(labels: string[], solvedLabels: string[] = []): Photo {
  return {
    id: 'photo-1',
    width: 1200,
    height: 1600,
    imagePath: '/photos/photo-1/image.jpg',
    problems: labels.map((label, pageIndex) => ({
      pageIndex,
      label,
      text: `x + ${pageIndex} = 9`,
      svg: null,
      boundingBox: { x: 0.1, y: 0.1 + pageIndex / 10, width: 0.5, height: 0.05 },
      solvedSessionId: solvedLabels.includes(label) ? `session-${label}` : null,
    })),
  };
}

export function createPracticeProblem(overrides: Partial<PracticeProblem> = {}): PracticeProblem {
  return {
    id: 'practice-1',
    topic: TOPIC,
    text: '3x = 12',
    svg: null,
    hints: [],
    hintCount: 2,
    isCorrect: false,
    canOpenSteps: false,
    sessionId: null,
    ...overrides,
  };
}

export function createSessionSummary(
  problemText: string,
  overrides: Partial<SessionSummary> = {},
): SessionSummary {
  return {
    id: `session-${problemText}`,
    createdAt: new Date().toISOString(),
    inputKind: 'text',
    subject: 'math',
    problemText,
    problemSvg: null,
    answerText: ANSWER.text,
    verification: 'verified',
    topics: [TOPIC],
    ...overrides,
  };
}

export function createPathItem(name: string, overrides: Partial<PathItem> = {}): PathItem {
  return {
    topic: { id: name.toLowerCase(), name, subject: 'math' },
    state: 'not_started',
    practiceCorrect: 0,
    canPractice: true,
    ...overrides,
  };
}

export function createVideo(number: number): Video {
  return {
    videoId: `video-${number}`,
    title: `Video ${number}`,
    channelId: 'channel-1',
    channelTitle: 'Khan Academy',
    thumbnailUrl: null,
    isMadeForKids: true,
    fetchedAt: '2027-01-08T16:12:00.000Z',
  };
}
