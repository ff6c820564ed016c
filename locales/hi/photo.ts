import type { Translation } from '../translation';

export const photo: Translation<'photo'> = {
  takePhoto: 'फ़ोटो लें',
  takePhotoHint: 'एक सवाल या पूरा पन्ना।',
  library: 'फ़ोटो चुनें',
  denied: 'आपका पन्ना देखने के लिए Pip को कैमरा चाहिए। सेटिंग में चालू करें, या सवाल लिखें।',
  pickerFailed: 'वह फ़ोटो नहीं खुली। दूसरी आज़माएँ, या सवाल लिखें।',
  title: 'आपकी फ़ोटो',
  uploading: 'फ़ोटो भेजी जा रही है…',
  reading: 'Pip पन्ना पढ़ रहा है…',
  retake: 'फिर से फ़ोटो लें',
  tips: {
    title: 'साफ़ फ़ोटो के लिए',
    light: 'अच्छी रोशनी हो, परछाईं न पड़े।',
    flat: 'फ़ोन को पन्ने के ठीक ऊपर सीधा रखें।',
    frame: 'पूरा सवाल फ़ोटो में आए।',
  },
  select: {
    title: 'सवाल चुनें',
    problem: 'सवाल {{label}}',
    solvedProblem: 'सवाल {{label}}, हल हो गया',
    foundCount_one: 'Pip को {{count}} सवाल मिला',
    foundCount_other: 'Pip को {{count}} सवाल मिले',
    pipRead: 'Pip ने पढ़ा',
    fix: 'सुधारें',
    solve: 'सवाल {{label}} हल करें',
    review: 'सवाल {{label}} फिर देखें',
  },
};
