import type { Translation } from '../translation';

export const history: Translation<'history'> = {
  title: 'इतिहास',
  subtitle: 'कोई भी पाठ फिर से देखें।',
  search: 'सवाल खोजें',
  offline: 'आप ऑफ़लाइन हैं। सहेजे हुए पाठ अब भी खुलेंगे।',
  olderNeedInternet: 'पुराने पाठों के लिए इंटरनेट चाहिए।',
  emptyTitle: 'अभी कोई पाठ नहीं',
  emptyMessage: 'Pip के साथ हल किया हर सवाल, हर चरण के साथ, यहाँ रहेगा।',
  askProblem: 'सवाल पूछें',
  noMatchTitle: 'कोई पाठ नहीं मिला',
  noSavedMatchTitle: 'सहेजे हुए पाठों में नहीं मिला',
};
