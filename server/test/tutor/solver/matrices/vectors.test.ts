import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['u = <1, 4>, v = <2, -1>. Find u + v and 3u - v', ['[3, 3]', '[1, 13]']],
  ['u = <1, 0, 2>, v = <0, 3, 1>. Find u · v and u × v', ['2', '[-6, -1, 3]']],
  ['Find the distance between the vectors <1, 1> and <4, 5>', ['5']],
  ['Find the cosine of the angle between <3, 4> and <0, 2>', ['4/5']],
  ['magnitude and direction of <-2, 2>', ['2*sqrt(2)', '135']],
  ['Find the angle between <1, 0> and <1, 1> in radians', ['pi/4']],
  ['Find the angle between <3, 4> and <1, 0>', ['53.13']],
  ['求向量 (1, 0) 与 (0, 2) 的夹角', ['90']],
  ['Find the projection of u = <2, 3> onto v = <4, 0>', ['[2, 0]']],
  ['v = <4, 0>, u = <2, 3>. Find proj_v u', ['[2, 0]']],
  ['Find the scalar projection of <2, 3> onto <3, 4>', ['18/5']],
  ['Are the vectors <2, 3> and <-3, 2> orthogonal?', ['true']],
  ['Determine whether <2, 4> and <-1, -2> are parallel, orthogonal, or neither', ['parallel']],
  ['Find the area of the parallelogram defined by <2, 0> and <1, 3>', ['6']],
  ['Find the volume of the parallelepiped defined by <1, 0, 0>, <0, 0, 2> and <0, 3, 0>', ['6']],
  ['Find the vector with initial point (1, 5) and terminal point (4, 2)', ['[3, -3]']],
  ['Find the vector with terminal point (1, 5) and initial point (4, 2)', ['[-3, 3]']],
  ['P = (2, 1), Q = (0, 4). Find the vector QP', ['[2, -3]']],
  ['Write the vector in component form: |v| = 4, θ = 120°', ['[-2, 2*sqrt(3)]']],
  ['[[1], [2]] · [[3], [4]]', ['11']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test('vectors given with i and j are answered with i and j', () => {
  expect(getSolution('u = 2i + j, v = i - 3j. Find u + v').answer.text).toBe('3i − 2j');
});

test.each([
  'Find the angle between <0, 0> and <1, 2>',
  'Find a vector orthogonal to <1, 2, 0> and <0, 1, 1>',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('reads a component in a direction as the scalar projection', () => {
  expect(
    getAnswerValues('Find the component of w in the direction of v. w = 5i + 10j, v = 3i + 4j'),
  ).toEqual(['11']);
});
