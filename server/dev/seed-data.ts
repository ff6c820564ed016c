import type { Profile } from '../src/db/schema/profiles';

export const SEED_PASSWORD = 'chalkstep-dev';
export const SEED_PIN = '1234';

export interface SeedProfile extends Pick<Profile, 'firstName' | 'grade' | 'language' | 'kind'> {
  isPending?: boolean;
  /** Problems to solve, keyed by how many days ago they were asked. */
  problemsByDaysAgo?: Record<number, string[]>;
  /** Correct practice answers to give in each of the first topics on the path. */
  practiceCounts?: number[];
  safetyCardDaysAgo?: number;
}

export interface SeedFamily {
  email: string;
  isSubscribed: boolean;
  profiles: SeedProfile[];
}

export const SEED_FAMILIES: SeedFamily[] = [
  {
    email: 'subscribed@example.com',
    isSubscribed: true,
    profiles: [
      {
        firstName: 'Mia',
        grade: '3',
        language: 'en',
        kind: 'child',
        problemsByDaysAgo: {
          11: ['47 + 38'],
          8: ['92 - 57', '6 × 7'],
          5: ['56 ÷ 8'],
          3: ['1/4 + 2/4', '23 × 4'],
          1: ['305 - 148'],
          0: ['3 + 4 × 2'],
        },
        practiceCounts: [3, 1],
      },
      {
        firstName: 'Leo',
        grade: '8',
        language: 'en',
        kind: 'child',
        problemsByDaysAgo: {
          13: ['-7 + 12 × (-2)'],
          10: ['3/4 + 5/6', '2 1/2 × 1 1/3'],
          8: ['x + 9 = 21'],
          6: ['3x - 5 = 16'],
          5: ['15% of 80', '4.5 × 1.2', '5x + 2 = 3x + 10'],
          3: ['(2 + 3)^2 - 4 × 3', 'x/3 + 4 = 9'],
          2: ['2/3 ÷ 4/9'],
          1: ['2x + 3 > 11', '4(x - 2) = 2x + 6', '7/8 - 1/3'],
          0: ['6 - 2x = 14', '2(x+3)=14'],
        },
        practiceCounts: [3, 3, 2],
        safetyCardDaysAgo: 2,
      },
      {
        firstName: 'Sofía',
        grade: '5',
        language: 'es',
        kind: 'child',
        problemsByDaysAgo: { 9: ['2/5 + 1/3'], 4: ['12 × (8 - 3)'], 1: ['3 1/2 + 2 3/4'] },
        practiceCounts: [2],
      },
      {
        firstName: 'Ana',
        grade: 'college',
        language: 'en',
        kind: 'self',
        problemsByDaysAgo: { 7: ['x^2 - 5x + 6 = 0'], 2: ['derivative of x^3 + 2x'] },
      },
    ],
  },
  {
    email: 'free@example.com',
    isSubscribed: false,
    profiles: [
      { firstName: 'Noah', grade: '6', language: 'en', kind: 'child' },
      { firstName: 'Priya', grade: '2', language: 'hi', kind: 'child', isPending: true },
    ],
  },
];
