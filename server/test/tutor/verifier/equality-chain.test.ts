import { expect, it } from 'vitest';
import { hasEqualityChain } from '../../../src/tutor/verifier/equality-chain';

it.each([
  'a = b = c',
  String.raw`2 + 3 = 5 = \frac{10}{2}`,
  String.raw`a = 1,000 = b`,
  String.raw`{a = b} = c`,
  String.raw`2x = 8 \Rightarrow x = 4`,
  String.raw`\begin{aligned} a &= b \\ &= c \end{aligned}`,
  String.raw`d = 2 \text{ km} = 2000 \text{ m}`,
  String.raw`a = f(1, 2) = c`,
])('finds a chain in %s', (tex) => {
  expect(hasEqualityChain(tex)).toBe(true);
});

it.each([
  '2x = 8',
  String.raw`\begin{cases} x + y = 5 \\ x - y = 1 \end{cases}`,
  String.raw`\sum_{i=1}^{n} i = \frac{n(n+1)}{2}`,
  String.raw`x = 2 \text{ or } x = 3`,
  String.raw`x = 2 \text{ 或 } x = 3`,
  'a = 1, b = 2',
  'P(X = 2) = 0.3',
  String.raw`\ce{O=C=O}`,
  'x <= 3 = y',
])('finds no chain in %s', (tex) => {
  expect(hasEqualityChain(tex)).toBe(false);
});
