export const video = {
  watch: 'Watch',
  title: 'Video',
  cardLabel: '{{title}}. {{channel}} on YouTube',
  note: 'This video comes from YouTube, which may show its own ads. Links out of the app need a parent.',
  approveLink: 'This link leaves Chalkstep and opens {{host}}.',
  linkFailed: 'This device couldn’t open the link.',
  errorTitle: 'This video won’t play',
  errors: {
    unavailable: 'It was removed, or it can’t be shown in apps. Try another one.',
    playback: 'YouTube didn’t load. Check your internet and try again.',
  },
};
