import { z } from 'zod';
import { languageSchema } from '../accounts/schemas';

export const LEGAL_DOCUMENT_NAMES = ['privacy', 'terms'] as const;
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

export const legalParamsSchema = z.object({ document: z.enum(LEGAL_DOCUMENT_NAMES) });
export const legalQuerySchema = z.object({ language: languageSchema.default('en') });

export const legalDocumentSchema = z
  .object({
    title: z.string(),
    updatedOn: z.iso.date(),
    sections: z.array(
      z.object({
        heading: z.string(),
        paragraphs: z.array(z.string()),
        links: z.array(z.object({ label: z.string(), url: z.string() })),
      }),
    ),
  })
  .meta({ id: 'LegalDocument' });
export type LegalDocument = z.infer<typeof legalDocumentSchema>;

export const supportContactSchema = z.object({ email: z.string(), operatorName: z.string() });
