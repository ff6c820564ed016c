import type { Translation } from '../translation';

export const support: Translation<'support'> = {
  title: 'सहायता',
  heading: 'जवाब एक असली इंसान देगा',
  note: 'सहायता का हर ईमेल एक इंसान पढ़ता है और जवाब देता है। कोई बॉट या रटा-रटाया जवाब नहीं।',
  compose: 'हमें लिखें',
  subject: 'Chalkstep सहायता (संस्करण {{version}})',
  copy: 'पता कॉपी करें',
  copied: 'कॉपी हो गया',
  noMailApp: 'यहाँ कोई मेल ऐप सेट नहीं है। पता कॉपी करके किसी भी ईमेल से लिखें।',
  privacyTip: 'कृपया संदेश में पासवर्ड या PIN न लिखें।',
};
