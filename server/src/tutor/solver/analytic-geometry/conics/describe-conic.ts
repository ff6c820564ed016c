import { formatAscii } from '../../../math/format-ascii';
import { createLineAnswer } from '../../core/draft-solution';
import type { MethodResult } from '../../core/method';
import { isSolvedFor } from '../../core/statements';
import { findIntercepts } from '../intercepts';
import { createWordAnswer, joinParts, type AnswerPart, type PlaneContext } from '../points';
import { givesOnly, type CoordinateRequest, type Keyword } from '../read-request';
import { answerCentralQuestion, answerParabolaQuestion } from './features';
import { addSidewaysVertexForm, addStandardFormSteps, readConic } from './standard-form';

const KINDS = ['circle', 'ellipse', 'hyperbola', 'parabola'] as const;
const QUESTIONS_BY_KEYWORD: Partial<Record<Keyword, Keyword[]>> = {
  axisEnds: ['vertex', 'coVertex'],
  majorAxisEnds: ['vertex'],
  vertexForm: ['standardForm'],
  equation: [],
  whether: [],
  plot: [],
};

/** Names a conic, writes it in standard form, and reads its points and lines from that form. */
export function describeConic(
  context: PlaneContext,
  request: CoordinateRequest,
): MethodResult | null {
  const { derivation } = context;
  const [equation, ...otherEquations] = request.equations;
  const conic =
    equation && otherEquations.length + request.points.length === 0 && givesOnly(request)
      ? readConic(equation)
      : null;
  if (!equation || !conic) return null;
  const namedKinds = KINDS.filter((kind) => request.keywords.has(kind));
  const isNamedRightly = namedKinds.every((kind) => kind === conic.kind);
  const asksForKind =
    namedKinds.length > 1 ||
    request.keywords.has('conic') ||
    (namedKinds.length === 1 && request.keywords.has('whether'));
  if (!asksForKind && !isNamedRightly) return null;
  const keywords = [...request.keywords].filter(
    (keyword) => keyword !== 'conic' && !namedKinds.some((kind) => kind === keyword),
  );
  const questions = [
    ...new Set(keywords.flatMap((keyword) => QUESTIONS_BY_KEYWORD[keyword] ?? keyword)),
  ];
  if (questions.length === 0 && !asksForKind) return null;

  const focalForm = addStandardFormSteps(derivation, equation, conic);
  const keepsFunctionForm =
    conic.kind === 'parabola' && isSolvedFor(equation, 'x') && !questions.includes('focus');
  const standardForm = keepsFunctionForm ? addSidewaysVertexForm(derivation, conic) : focalForm;
  const parts = questions.map((question): AnswerPart => {
    if (question === 'intercepts') return [question, findIntercepts(context, equation, ['x', 'y'])];
    if (question === 'standardForm') {
      return [
        question,
        {
          ...createLineAnswer(standardForm, derivation.learner.language),
          values: [formatAscii(standardForm)],
        },
      ];
    }
    return conic.kind === 'parabola'
      ? answerParabolaQuestion(derivation, conic, question)
      : answerCentralQuestion(derivation, conic, question);
  });
  if (asksForKind) parts.unshift(['conic', createWordAnswer(conic.kind, derivation)]);
  return {
    derivation,
    topicIds: [conic.kind === 'circle' ? 'distance-and-midpoint' : 'quadratic-equations'],
    answer: joinParts(parts, derivation),
  };
}
