export function createCorrectionPrompt(feedback: string): string {
  return `An automatic check rejected your reply:

${feedback}

Send the whole JSON object again with this corrected. Do not mention the correction to the learner.`;
}
