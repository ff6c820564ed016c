import type { Translation } from '../translation';

export const summary: Translation<'summary'> = {
  title: 'सारांश',
  heading: 'आपने कर दिखाया!',
  answer: 'उत्तर',
  checked: 'जाँचा गया',
  checkedWith: 'जाँचा गया: {{check}}',
  unchecked: 'यह हल जाँचा नहीं जा सका। इसे शिक्षक या माता-पिता के साथ देख लें।',
  topics: 'विषय',
  addToPath: 'राह में जोड़ें',
  addedToPath: 'राह में सबसे आगे',
  reviewSteps: 'चरण फिर देखें',
  stepCount_one: '{{count}} छोटा चरण',
  stepCount_other: '{{count}} छोटे चरण',
  nextOnPage: 'इस पन्ने का अगला सवाल',
  pageProgress: '{{total}} में से {{solved}} हल हुए',
  trySimilar: 'ऐसा ही एक और करें',
};
