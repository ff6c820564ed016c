export const practice = {
  title: 'Practice',
  prompt: 'You try first. Ask for a hint if you get stuck.',
  answerLabel: 'Your answer',
  check: 'Check my answer',
  hint: 'Hint',
  hintNumber: 'Hint {{number}}',
  showSteps: 'Show me the steps',
  stepsLocked: 'The steps open after one try, or after the last hint.',
  nextProblem: 'Next problem',
  progress: '{{correct}} of {{target}} correct',
  notCounted: 'That’s right! You’ve seen this one before, so try a new one to move ahead.',
  grades: {
    correct: 'That’s right! Well done.',
    incorrect: 'Not yet. Have another look, or take a hint.',
    wrong_form:
      'That has the right value, but it isn’t finished. Write it in the form the problem asks for.',
    unreadable: 'I couldn’t read that. Write just the answer, with numbers and math signs.',
  },
  mastered: {
    title: 'Topic mastered!',
    message: 'You worked those out on your own.',
    keepGoing: 'Keep practicing',
  },
};
