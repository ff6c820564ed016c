export const settings = {
  language: 'Language',
  languageHint: 'Pip writes and speaks new lessons in this language.',
  switchProfile: 'Switch profile',
  switchProfileHint: 'Let someone else have a turn',
  offline: "You're offline. Switching profile or language needs internet.",
  version: 'Chalkstep {{version}}',
};
