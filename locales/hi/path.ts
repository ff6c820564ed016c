import type { Translation } from '../translation';

export const path: Translation<'path'> = {
  title: 'मेरी राह',
  masteredCount_one: '{{count}} में से {{mastered}} विषय पक्का',
  masteredCount_other: '{{count}} में से {{mastered}} विषय पक्के',
  states: {
    not_started: 'शुरू नहीं किया',
    in_progress: 'जारी है',
    mastered: 'पक्का हो गया',
  },
  practice: 'अभ्यास करें',
  offline: 'आप ऑफ़लाइन हैं। अभ्यास के लिए इंटरनेट चाहिए।',
  offlinePractice: 'नया सवाल बनाने के लिए Pip को इंटरनेट चाहिए। इंटरनेट से जुड़कर यह विषय फिर से दबाएँ।',
  noPractice: 'अभी अभ्यास नहीं है',
  noPracticeMessage: 'Pip अभी इस विषय के सवाल नहीं बना सकता। आप अपने होमवर्क का सवाल पूछ सकते हैं।',
  askProblem: 'सवाल पूछें',
  allMasteredTitle: 'आपने सारे विषय पक्के कर लिए!',
  allMasteredMessage: 'आगे बढ़ने के लिए नया विषय जोड़ें।',
  emptyTitle: 'आपकी राह यहाँ से शुरू होती है',
  emptyMessage: 'कोई विषय चुनें, या सवाल हल करें और उसके विषय यहाँ दिखेंगे।',
  addTopics: 'विषय जोड़ें',
  browser: {
    search: 'विषय खोजें',
    atGradeLevel: 'आपके स्तर के लिए',
    otherTopics: 'और विषय',
    add: 'जोड़ें',
    addTopic: '{{name}} जोड़ें',
    onPath: 'राह में है',
    noMatchTitle: 'कोई विषय नहीं मिला',
  },
};
