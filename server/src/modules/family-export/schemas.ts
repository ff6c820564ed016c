import { z } from 'zod';
import { accountSchema } from '../accounts/schemas';
import { profileSchema } from '../profiles/schemas';
import { storedSubscriptionSchema } from '../subscriptions/schemas';

const exportedSessionSchema = z.object({
  id: z.uuid(),
  createdAt: z.date(),
  status: z.string(),
  inputKind: z.string(),
  problemText: z.string(),
  photoId: z.uuid().nullable(),
  topicIds: z.array(z.string()),
  answerText: z.string().nullable(),
  steps: z.array(z.object({ title: z.string(), narration: z.string(), boardMarkup: z.string() })),
});

const exportedListsSchema = z.object({
  sessions: z.array(exportedSessionSchema),
  photos: z.array(
    z.object({ id: z.uuid(), createdAt: z.date(), problemTexts: z.array(z.string()) }),
  ),
  practiceProblems: z.array(
    z.object({
      topicId: z.string(),
      text: z.string(),
      isCorrect: z.boolean(),
      createdAt: z.date(),
    }),
  ),
});
export type ExportedLists = z.infer<typeof exportedListsSchema>;

/** Parsing drops every field that is not listed here, such as the PIN's hash. */
export const profileFieldsSchema = z.object({
  ...profileSchema.pick({
    id: true,
    firstName: true,
    grade: true,
    language: true,
    kind: true,
    status: true,
    createdAt: true,
  }).shape,
  confirmedAt: z.date().nullable(),
  path: z.array(z.object({ topicId: z.string(), state: z.string(), practiceCorrect: z.int() })),
  safetyCardDates: z.array(z.iso.date()),
});

export const familyFieldsSchema = z.object({
  exportedAt: z.date(),
  account: accountSchema,
  subscriptions: z.array(storedSubscriptionSchema),
});

export const familyExportSchema = familyFieldsSchema
  .extend({ profiles: z.array(profileFieldsSchema.extend(exportedListsSchema.shape)) })
  .meta({ id: 'FamilyExport' });
