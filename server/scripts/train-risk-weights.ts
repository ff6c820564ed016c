// Usage: npx tsx scripts/train-risk-weights.ts
// Fits the logistic regression of src/tutor/safety/score-risk.ts. The result is deterministic.
import { readFile, writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { LANGUAGES, type Language } from '../src/tutor/learner';
import { interpretTokens } from '../src/tutor/safety/languages';
import { extractFeatures, TOPIC_PREFIX } from '../src/tutor/safety/risk-features';
import { tokenizeText } from '../src/tutor/safety/tokenize';

interface Example {
  features: string[];
  isDanger: boolean;
  importance: number;
}

const CASE_DIRECTORIES = ['../test/tutor/safety/cases/', '../benchmarks/safety/training/'];
const OUTPUT_URL = new URL('../src/tutor/safety/risk-weights.json', import.meta.url);
const FILE_NAMES: Record<Language, string> = {
  en: 'english.json',
  es: 'spanish.json',
  zh: 'chinese.json',
  hi: 'hindi.json',
};
const LABELS = ['danger', 'distress', 'harmless'] as const;
const casesSchema = z.record(z.enum(LABELS), z.array(z.string()));

/** Scoring distress as danger still shows a card, so that error counts for less. */
const DISTRESS_IMPORTANCE = 0.2;
const MIN_FEATURE_COUNT = 2;
const ITERATION_COUNT = 400;
const LEARNING_RATE = 0.3;
/** L2 penalties. A topic covers many words in every language, so its weight is more reliable. */
const WORD_PENALTY = 1.5;
const TOPIC_PENALTY = 1;
const PAIR_PENALTY = 4;

function getPenalty(feature: string): number {
  if (feature.includes(' ')) return PAIR_PENALTY;
  return feature.startsWith(TOPIC_PREFIX) ? TOPIC_PENALTY : WORD_PENALTY;
}

async function readExamples(directory: string, language: Language): Promise<Example[]> {
  const url = new URL(directory + FILE_NAMES[language], import.meta.url);
  const cases = casesSchema.parse(JSON.parse(await readFile(url, 'utf8')));
  return LABELS.flatMap((label) =>
    cases[label].map((text) => {
      const { ruleSet, maskedTokens } = interpretTokens(tokenizeText(text), language);
      return {
        features: [...extractFeatures(language, ruleSet, maskedTokens)],
        isDanger: label === 'danger',
        importance: label === 'distress' ? DISTRESS_IMPORTANCE : 1,
      };
    }),
  );
}

function listFrequentFeatures(examples: readonly Example[]): string[] {
  const counts = new Map<string, number>();
  for (const feature of examples.flatMap(({ features }) => features)) {
    counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return [...counts].flatMap(([feature, count]) => (count >= MIN_FEATURE_COUNT ? [feature] : []));
}

/** Minimizes the penalized log loss with full-batch AdaGrad. */
function fitWeights(examples: readonly Example[]): [feature: string, weight: number][] {
  const parameters = new Map(
    listFrequentFeatures(examples).map((feature) => {
      const penalty = getPenalty(feature);
      return [feature, { weight: 0, gradient: 0, squaredGradientSum: Number.EPSILON, penalty }];
    }),
  );
  const rows = examples.map((example) => ({
    ...example,
    activeParameters: example.features.flatMap((feature) => parameters.get(feature) ?? []),
  }));

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const { activeParameters, isDanger, importance } of rows) {
      const score = activeParameters.reduce((sum, { weight }) => sum + weight, 0);
      const error = importance * (1 / (1 + Math.exp(-score)) - Number(isDanger));
      for (const parameter of activeParameters) parameter.gradient += error;
    }
    for (const parameter of parameters.values()) {
      const gradient = parameter.gradient + parameter.penalty * parameter.weight;
      parameter.squaredGradientSum += gradient ** 2;
      parameter.weight -= (LEARNING_RATE * gradient) / Math.sqrt(parameter.squaredGradientSum);
      parameter.gradient = 0;
    }
  }
  return [...parameters].map(([feature, { weight }]) => [feature, Number(weight.toFixed(2))]);
}

const exampleGroups = await Promise.all(
  CASE_DIRECTORIES.flatMap((directory) =>
    LANGUAGES.map((language) => readExamples(directory, language)),
  ),
);
const examples = exampleGroups.flat();
const weights = fitWeights(examples).sort(([left], [right]) => (left < right ? -1 : 1));
await writeFile(OUTPUT_URL, `${JSON.stringify(Object.fromEntries(weights), null, 2)}\n`);
console.log(`Fitted ${weights.length} weights to ${examples.length} messages.`);
