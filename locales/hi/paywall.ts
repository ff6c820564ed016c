import type { Translation } from '../translation';

export const paywall: Translation<'paywall'> = {
  title: 'Chalkstep फ़ैमिली',
  subtitle: 'हर दिन के होमवर्क का साथी।',
  benefits: {
    unlimited: 'रोज़ 3 की जगह असीमित हल',
    family: 'सभी प्रोफ़ाइल के लिए एक प्लान',
    cancel: 'स्टोर में कभी भी रद्द करें',
  },
  singlePeriod: {
    day: 'रोज़ाना',
    week: 'साप्ताहिक',
    month: 'मासिक',
    year: 'सालाना',
  },
  multiplePeriods: {
    day: 'हर {{periodCount}} दिन',
    week: 'हर {{periodCount}} हफ़्ते',
    month: 'हर {{periodCount}} महीने',
    year: 'हर {{periodCount}} साल',
  },
  subscribe: 'सदस्यता लें',
  renewalTerms:
    'आपके स्टोर खाते से अभी और फिर हर अवधि में पैसे कटेंगे, जब तक आप नवीनीकरण से कम से कम 24 घंटे पहले रद्द न करें।',
  restore: 'खरीदारी बहाल करें',
  manage: 'सदस्यता प्रबंधित करें',
  plansUnavailable: 'स्टोर की कीमतें लोड नहीं हुईं।',
  storeFailed: 'स्टोर इसे पूरा नहीं कर सका। कृपया फिर कोशिश करें।',
  notices: {
    pending: 'स्टोर भुगतान या मंज़ूरी का इंतज़ार कर रहा है। पूरा होने पर इस स्क्रीन पर लौटें।',
    cancelled: 'खरीद रद्द हुई। कोई पैसा नहीं कटा।',
    inactive: 'इस स्टोर खाते में कोई चालू सदस्यता नहीं मिली।',
  },
  activeTitle: 'आपकी सदस्यता चालू है',
  activeMessage: 'आपके पूरे परिवार को असीमित हल मिलेंगे। धन्यवाद!',
  renewsOn: '{{date}} को नवीनीकरण होगा',
  endsOn: '{{date}} को खत्म होगी',
};
