import type { Translation } from '../translation';

export const practice: Translation<'practice'> = {
  title: 'अभ्यास',
  prompt: 'पहले आप कोशिश करें। अटकें तो संकेत माँग लें।',
  answerLabel: 'आपका उत्तर',
  check: 'मेरा उत्तर जाँचें',
  hint: 'संकेत',
  hintNumber: 'संकेत {{number}}',
  showSteps: 'मुझे चरण दिखाएँ',
  stepsLocked: 'एक कोशिश या आखिरी संकेत के बाद चरण खुलेंगे।',
  nextProblem: 'अगला सवाल',
  progress: '{{target}} में से {{correct}} सही',
  notCounted: 'बिल्कुल सही! यह सवाल पहले आ चुका है, इसलिए आगे बढ़ने के लिए नया सवाल करें।',
  grades: {
    correct: 'बिल्कुल सही! शाबाश।',
    incorrect: 'अभी नहीं। एक बार फिर देखें, या संकेत लें।',
    wrong_form: 'मान सही है, पर काम पूरा नहीं हुआ। इसे उस रूप में लिखें जो सवाल माँगता है।',
    unreadable: 'मैं इसे पढ़ नहीं पाया। संख्याओं और चिह्नों से सिर्फ़ उत्तर लिखें।',
  },
  mastered: {
    title: 'विषय पक्का हो गया!',
    message: 'ये सवाल आपने खुद हल किए।',
    keepGoing: 'अभ्यास जारी रखें',
  },
};
