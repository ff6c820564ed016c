import type { components } from './generated-schema';

type Schemas = components['schemas'];

export type CatalogItem = Schemas['CatalogItem'];
export type Path = Schemas['Path'];
export type PathItem = Schemas['PathItem'];
export type Photo = Schemas['Photo'];
export type PhotoProblem = Photo['problems'][number];
export type PracticeProblem = Schemas['PracticeProblem'];
export type SafetyCard = Schemas['SafetyCard'];
export type Session = Schemas['Session'];
export type SessionAnswer = NonNullable<Session['answer']>;
export type SessionEvent = Schemas['SessionEvent'];
export type SessionSummary = Schemas['SessionSummary'];
export type SpokenText = Schemas['SpokenText'];
export type Step = Schemas['Step'];
export type Topic = Schemas['Topic'];
export type Subject = Topic['subject'];
export type Video = Schemas['Video'];

/** The fields that every reply to a learner's text or photo carries. */
export interface SafetyFields {
  safetyCard: SafetyCard | null;
  encouragement: SpokenText | null;
}
