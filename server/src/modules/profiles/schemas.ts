import { z } from 'zod';
import { PROFILE_KINDS, PROFILE_STATUSES } from '../../db/schema/profiles';
import { GRADES } from '../../tutor/learner';
import { languageSchema } from '../accounts/schemas';

export const MAX_PROFILE_COUNT = 10;
const MAX_LETTER_COUNT = 30;
/** Letters with their combining marks and joiners, separated by single spaces, hyphens or apostrophes. */
const FIRST_NAME_PATTERN = /^\p{L}(?:\p{M}|\u200C|\u200D|[ '’‐-]?\p{L})*$/u;

const firstNameSchema = z
  .string()
  .max(200)
  .normalize('NFC')
  .overwrite((name) => name.trim().replace(/\s+/g, ' '))
  .refine(
    (name) =>
      FIRST_NAME_PATTERN.test(name) && (name.match(/\p{L}/gu) ?? []).length <= MAX_LETTER_COUNT,
    `Expected 1 to ${MAX_LETTER_COUNT} letters, with inner spaces, hyphens or apostrophes`,
  )
  .meta({
    examples: ['Mia'],
    'x-pattern': FIRST_NAME_PATTERN.source,
    'x-max-letter-count': MAX_LETTER_COUNT,
  });

const gradeSchema = z.enum(GRADES);

export const pinBodySchema = z.object({ pin: z.string().regex(/^[0-9]{4}$/) });

const editableFieldsSchema = z.object({
  firstName: firstNameSchema,
  grade: gradeSchema,
  language: languageSchema,
});

export const profileUpdateSchema = editableFieldsSchema.partial();
export const newProfileSchema = editableFieldsSchema.extend({
  ...pinBodySchema.shape,
  kind: z.enum(PROFILE_KINDS),
});

export const profileSchema = z
  .object({
    id: z.uuid(),
    firstName: z.string(),
    grade: gradeSchema,
    language: languageSchema,
    kind: z.enum(PROFILE_KINDS),
    status: z.enum(PROFILE_STATUSES),
    lockedForSeconds: z.int().describe('0 unless the PIN is locked.'),
    confirmationMailStatus: z.enum(['sent', 'failed']).nullable().describe('Null once active.'),
    resendCooldownSeconds: z.int(),
    createdAt: z.date(),
  })
  .meta({ id: 'Profile' });

export const profileListSchema = z.object({
  items: z.array(profileSchema).max(MAX_PROFILE_COUNT),
  nextCursor: z.null().describe('An account’s profiles always fit on one page.'),
});

export const unlockedProfileSchema = z.object({ accessToken: z.string(), profile: profileSchema });
