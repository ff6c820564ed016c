import type { Translation } from '../translation';

export const video: Translation<'video'> = {
  watch: 'देखें',
  title: 'वीडियो',
  cardLabel: '{{title}}। YouTube पर {{channel}}',
  note: 'यह वीडियो YouTube से है, जो अपने विज्ञापन दिखा सकता है। ऐप से बाहर के लिंक के लिए अभिभावक की ज़रूरत है।',
  approveLink: 'यह लिंक Chalkstep से बाहर {{host}} खोलेगा।',
  linkFailed: 'यह डिवाइस लिंक नहीं खोल सका।',
  errorTitle: 'यह वीडियो नहीं चल रहा',
  errors: {
    unavailable: 'इसे हटा दिया गया है, या यह ऐप में नहीं दिख सकता। कोई और वीडियो देखें।',
    playback: 'YouTube लोड नहीं हुआ। इंटरनेट जाँचकर फिर कोशिश करें।',
  },
};
