export const support = {
  title: 'Support',
  heading: 'A real person will answer',
  note: 'A person reads and answers every support email. No bots and no canned replies.',
  compose: 'Write to us',
  subject: 'Chalkstep support (version {{version}})',
  copy: 'Copy address',
  copied: 'Copied',
  noMailApp: 'No mail app is set up here. Copy the address and write from any email.',
  privacyTip: 'Please leave passwords and PINs out of your message.',
};
