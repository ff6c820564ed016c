import { renderDiagram } from '../diagrams/render-diagram';
import type { Language } from '../learner';
import { renderNotation } from '../notation/render-notation';
import type { DraftSolution, DraftStep, Solution, RenderedStep } from '../solution';
import { convertTexToSpokenText } from '../speech/spoken-tex';
import { getTopic } from '../topics/topic-catalog';

export function renderMarkup(markup: string | null): string | null {
  return markup === null || markup.trim() === '' ? null : renderNotation(markup);
}

function renderStep({ diagram, ...step }: DraftStep, language: Language): RenderedStep {
  const isCode = step.code !== null;
  const renderedDiagram = diagram && renderDiagram(diagram, language);
  return {
    ...step,
    boardSvg: isCode ? null : renderMarkup(step.boardMarkup),
    boardDescription: isCode
      ? step.boardMarkup
      : convertTexToSpokenText(step.boardMarkup, language),
    diagramSvg: renderedDiagram?.svg ?? null,
    diagramDescription: renderedDiagram?.description ?? null,
  };
}

export function renderSolution(draft: DraftSolution, language: Language): Solution {
  const [mainTopicId] = draft.topicIds;
  if (mainTopicId === undefined) throw new Error('topicIds must not be empty.');
  return {
    ...draft,
    subject: getTopic(mainTopicId).subject,
    problemSvg: renderMarkup(draft.problemMarkup),
    steps: draft.steps.map((step) => renderStep(step, language)),
    answer: { ...draft.answer, svg: renderMarkup(draft.answer.markup) },
  };
}
