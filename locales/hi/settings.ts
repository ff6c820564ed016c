import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  language: 'भाषा',
  languageHint: 'Pip नए पाठ इसी भाषा में लिखेगा और बोलेगा।',
  switchProfile: 'प्रोफ़ाइल बदलें',
  switchProfileHint: 'किसी और को बारी दें',
  offline: 'आप ऑफ़लाइन हैं। प्रोफ़ाइल या भाषा बदलने के लिए इंटरनेट चाहिए।',
  version: 'Chalkstep {{version}}',
};
