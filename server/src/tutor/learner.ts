export const LANGUAGES = ['en', 'es', 'zh', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One value for each supported language. */
export type Localized<Value = string> = Record<Language, Value>;

export const GRADES = [
  'K',
  '1',
  '2',
  '3',
  '4',
  '5',
  '6',
  '7',
  '8',
  '9',
  '10',
  '11',
  '12',
  'college',
  'adult',
] as const;
export type Grade = (typeof GRADES)[number];

/** Everything the tutor knows about a learner. It never receives a name or an identifier. */
export interface Learner {
  language: Language;
  grade: Grade;
}

/** Returns 0 for kindergarten, 1 to 12 for school grades, 13 for college and 14 for adults. */
export function getGradeLevel(grade: Grade): number {
  return GRADES.indexOf(grade);
}
