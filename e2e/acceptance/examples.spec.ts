import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { getExamples, getExampleSubjects } from '@/app/ask/examples';
import { GRADES } from '@/lib/grades';
import { LANGUAGES } from '@/lib/languages';

import { TEXTS } from '../support/app-actions';

test("the solver takes each of Ask's examples in every grade and language", () => {
  test.slow();
  const requests = LANGUAGES.flatMap((language) =>
    GRADES.flatMap((grade) =>
      getExampleSubjects(grade)
        .flatMap((subject) => getExamples(subject, grade))
        .map((example) => ({
          text: typeof example === 'string' ? example : TEXTS[language].ask.examples[example.key],
          language,
          grade,
        })),
    ),
  );
  const results = execFileSync('npm', ['run', '--silent', 'tutor', '--', 'solve'], {
    cwd: 'server',
    input: requests.map((request) => JSON.stringify(request)).join('\n'),
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const unsolved = requests.filter((_, index) => results[index]?.status !== 'solved');

  expect([...new Set(unsolved.map(({ text }) => text))]).toEqual([]);
});
