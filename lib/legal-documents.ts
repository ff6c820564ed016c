/** The key of each document's title in the `common` namespace. */
export const LEGAL_TITLE_KEYS = { terms: 'terms', privacy: 'privacyPolicy' } as const;

export type LegalDocumentName = keyof typeof LEGAL_TITLE_KEYS;
