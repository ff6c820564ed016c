import { GRADES } from '@/lib/grades';

import { getExamples, getExampleSubjects } from './examples';

it.each(GRADES)('has three math examples for grade %s', (grade) => {
  expect(getExamples('math', grade)).toHaveLength(3);
});

it('offers only math in kindergarten', () => {
  expect(getExampleSubjects('K')).toEqual(['math']);
});

it('offers every subject in college', () => {
  expect(getExampleSubjects('college')).toEqual(['math', 'science', 'engineering', 'cs']);
});
