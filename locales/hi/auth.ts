import type { Translation } from '../translation';

export const auth: Translation<'auth'> = {
  tagline: 'होमवर्क में मदद, एक-एक छोटे कदम से।',
  createAccount: 'खाता बनाएँ',
  signIn: 'साइन इन',
  email: 'अभिभावक का ईमेल',
  password: 'पासवर्ड',
  passwordHint: 'कम से कम 8 अक्षर।',
  emailInvalid: 'sam@example.com जैसा ईमेल लिखें।',
  passwordMissing: 'अपना पासवर्ड लिखें।',
  passwordTooShort: 'कम से कम 8 अक्षर रखें।',
  passwordTooLong: 'अधिकतम {{maximum}} अक्षर रखें।',
  forgotPassword: 'पासवर्ड भूल गए?',
  noAds: 'कोई विज्ञापन नहीं',
  noChat: 'कोई चैट नहीं',
  parentDashboard: 'अभिभावक डैशबोर्ड',
  agreement: 'आगे बढ़ने पर आप इनसे सहमत होते हैं:',
  reset: {
    title: 'पासवर्ड रीसेट करें',
    message: 'नया पासवर्ड चुनने के लिए हम आपको ईमेल से लिंक भेजेंगे।',
    send: 'रीसेट लिंक भेजें',
    sentTitle: 'अपना ईमेल देखें',
    sentMessage: 'अगर {{email}} का खाता है, तो लिंक भेजा जा रहा है। स्पैम और प्रमोशन फ़ोल्डर भी देखें।',
    support: 'सहायता से संपर्क करें',
  },
  gate: {
    title: 'केवल अभिभावकों के लिए',
    message: 'आगे बढ़ने के लिए अपने खाते का पासवर्ड लिखें।',
    password: 'अभिभावक का पासवर्ड',
  },
  legal: {
    updatedOn: 'आखिरी बदलाव: {{date}}',
    linkApproval: 'यह लिंक Chalkstep के बाहर खुलेगा।',
  },
};
