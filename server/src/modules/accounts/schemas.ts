import { IANAZone } from 'luxon';
import { z } from 'zod';
import { LANGUAGES } from '../../tutor/learner';
import { subscriptionStatusSchema } from '../subscriptions/schemas';

export const languageSchema = z.enum(LANGUAGES);

/** NFKC converts the full-width letters and `＠` of Chinese keyboards. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());
export const newPasswordSchema = z.string().min(8).max(128);
const passwordAttemptSchema = z.string().min(1).max(128);

const timeZoneSchema = z
  .string()
  .max(64)
  .refine((name) => IANAZone.isValidZone(name), 'Expected an IANA time zone name')
  .meta({ examples: ['America/New_York'] });

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  timeZone: timeZoneSchema,
  language: languageSchema.optional().describe('For mail and web pages. Defaults to en.'),
});
export const credentialsSchema = z.object({ email: emailSchema, password: passwordAttemptSchema });
export const parentPasswordSchema = z.object({ password: passwordAttemptSchema });
export const emailBodySchema = z.object({ email: emailSchema });
export const passwordChangeSchema = z.object({
  currentPassword: passwordAttemptSchema,
  newPassword: newPasswordSchema,
});
export const accountUpdateSchema = z
  .object({ timeZone: timeZoneSchema, language: languageSchema })
  .partial();

export const accessTokenSchema = z.object({ accessToken: z.string() });

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    timeZone: z.string(),
    language: languageSchema,
    subscriptionStatus: subscriptionStatusSchema,
    createdAt: z.date(),
  })
  .meta({ id: 'Account' });
