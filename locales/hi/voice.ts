import type { Translation } from '../translation';

export const voice: Translation<'voice'> = {
  holdToTalk: 'दबाकर बोलें',
  sayProblem: 'अपना सवाल बोलकर बताएँ।',
  startLabel: 'रिकॉर्डिंग शुरू करें',
  stopLabel: 'रोकें और भेजें',
  cancelLabel: 'रिकॉर्डिंग रद्द करें',
  slideToCancel: 'रद्द करने के लिए बाएँ सरकाएँ',
  releaseToCancel: 'रद्द करने के लिए छोड़ें',
  transcribing: 'Pip लिख रहा है…',
  tooShort: 'बोलते समय दबाए रखें, फिर छोड़ें।',
  denied: 'आपको सुनने के लिए Pip को माइक्रोफ़ोन चाहिए। सेटिंग में चालू करें, या लिखकर पूछें।',
  unavailable: 'यहाँ अभी Pip से बोलकर बात नहीं हो सकती। आप लिखकर पूछ सकते हैं।',
  recorderFailed: 'माइक्रोफ़ोन नहीं चला। फिर कोशिश करें, या लिखकर पूछें।',
};
