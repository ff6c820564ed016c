export const safety = {
  call: 'Call {{number}}',
  text: 'Text {{number}}',
  close: 'Close this card',
  linkFailed: 'That didn’t open here. Use any phone to call or text {{number}}.',
  helpLink: 'Need to talk to someone?',
  help: {
    title: 'You can always get help.',
    body: 'If you feel sad, scared or unsafe, please talk to an adult you trust right now, like a relative, a teacher or a school counselor.',
    crisisLineNote:
      'You can call or text 988 at any hour. It’s free, and someone kind will answer.',
    emergencyNote: 'Outside the US and Canada, call your local emergency number.',
  },
};
