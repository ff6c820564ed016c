import type { LegalDocumentName } from './schemas';

export interface Operator {
  name: string;
  address: string;
  email: string;
}

export type LegalLinkName = 'youtubeTerms' | 'googlePrivacy' | 'accountDeletion';

interface DocumentText {
  title: string;
  sections: { heading: string; paragraphs: string[]; linkNames?: LegalLinkName[] }[];
}

/** One language's policy and terms. All languages have the same sections and paragraphs. */
export interface LegalText extends Record<LegalDocumentName, DocumentText> {
  updatedLabel: string;
  linkLabels: Record<LegalLinkName, string>;
}
