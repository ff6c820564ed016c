import type { Config } from '../../config';
import type { Language, Localized } from '../../tutor/learner';
import { getPageUrl } from '../../web/page-url';
import { LINK_TYPES } from '../links/link-tokens';
import { createEnglishText } from './documents/en';
import { createSpanishText } from './documents/es';
import { createHindiText } from './documents/hi';
import { createChineseText } from './documents/zh';
import type { LegalLinkName, LegalText, Operator } from './legal-text';
import type { LegalDocument, LegalDocumentName } from './schemas';

/** Change this date with any text in documents/. */
const UPDATED_ON = '2027-01-10';

const TEXT_FACTORIES: Localized<(operator: Operator) => LegalText> = {
  en: createEnglishText,
  es: createSpanishText,
  zh: createChineseText,
  hi: createHindiText,
};

export function getLegalDocument(
  config: Config,
  name: LegalDocumentName,
  language: Language,
): LegalDocument & Pick<LegalText, 'updatedLabel'> {
  const text = TEXT_FACTORIES[language]({
    name: config.OPERATOR_NAME,
    address: config.OPERATOR_ADDRESS,
    email: config.SUPPORT_EMAIL,
  });
  const urls: Record<LegalLinkName, string> = {
    youtubeTerms: 'https://www.youtube.com/t/terms',
    googlePrivacy: 'https://policies.google.com/privacy',
    accountDeletion: getPageUrl(config, LINK_TYPES.delete_account.path, language),
  };
  return {
    title: text[name].title,
    updatedLabel: text.updatedLabel,
    updatedOn: UPDATED_ON,
    sections: text[name].sections.map(({ heading, paragraphs, linkNames = [] }) => ({
      heading,
      paragraphs,
      links: linkNames.map((linkName) => ({
        label: text.linkLabels[linkName],
        url: urls[linkName],
      })),
    })),
  };
}
