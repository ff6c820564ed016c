import { expect, it } from 'vitest';
import { verifyBoards } from '../../../src/tutor/model/verify-boards';

/** Each line is the boards in order, then the expected verification of the last one. */
const ROWS = String.raw`
  12 \times 3 = 36 : unchecked
  \text{Let us count} → 12 \times 3 = 36 : unchecked
  12 \times 3 = 38 : refuted
  12 \times 3 = 36 → 36 - 5 = \highlight{31} : verified
  12 \times 3 = 36 → \frac{36}{5} = 7.3 : refuted
  12 \times 3 = 36 → \frac{10}{3} \approx 3.33 : verified
  12 \times 3 = 36 → \frac{10}{3} = 3.33 : unchecked
  12 \times 3 = 36 → 25\% \times 36 = 9 : verified
  12 \times 3 = 36 → 2 \times 1{,}500 = 3{,}000 : verified
  2x + 3 = 11 → 2x \highlight{+ 3 - 3} = 11 - 3 : verified
  2x + 3 = 11 → 11 - 3 = 8 → 2x = 8 : verified
  2x + 3 = 11 → 11 - 3 = 8 → 2x = 14 : refuted
  2x + 3 = 11 → \text{Now subtract} → 2x = 14 : refuted
  2x + 3 = 11 → 2x + 3 = 11 : unchecked
  2x + 3 = 11 → x(2x - 8) = 0 : unchecked
  3x = 10 → x \approx 3.33 : verified
  3x = 10 → x = 3.33 : unchecked
  2x + 3 = 2x + 5 → 3 = 5 : verified
  2x + 3 = 11 → 3 = 5 : refuted
  x^2 = 4 → x = \pm 2 : verified
  x^{2} = 4 → x = 2 \text{ or } x = -2 : verified
  x^2 = 4 → x = 2 \text{ 或 } x = -3 : refuted
  x^2 = 4 → x = 2 → x = -2 : unchecked
  \sqrt{x + 2} = x → x + 2 = x^2 : unchecked
  -2x > 6 → x < -3 : verified
  -2x > 6 → x < -4 : refuted
  x^2 = 4 → x > 0 : unchecked
  V = IR → I = \frac{V}{R} : verified
  V = IR → I = VR : refuted
  F = ma → F = 2 \cdot 3 : unchecked
  F = ma → F = 2 \cdot 3 → F = 6 : verified
  F = ma → F = 2 \cdot 3 → F = 5 : refuted
  F_1 = 6 → F_2 = 8 : unchecked
  \begin{cases} x + y = 10 \\ x - y = 2 \end{cases} → 2x = 12 : verified
  \begin{cases} x + y = 10 \\ x - y = 2 \end{cases} → 2x = 8 : refuted
  \begin{cases} x + y = 10 \\ x - y = 2 \end{cases} → x = 6 → y = 5 : refuted
  (x + 1)^2 → x^2 + 2x + 1 : verified
  (x + 1)^2 → = x^2 + 1 : refuted
  A = 3 \cdot 4 → = 13 : refuted
  2x + 1 → 2(4) + 1 : unchecked
  y = x^2 → \frac{d}{dx}\left(x^2\right) = 2x : verified
  y = x^2 → \int x^2 \, dx = \frac{x^3}{2} + C : refuted
  h = 5 → \sin 30^{\circ} = \frac{1}{2} : verified
  f(2) = 4 → f(3) = 9 : unchecked
  v(2) = 4 → v(3) = 9 : unchecked
  R = 3 → i = 2 : unchecked
  d = 2 → 2 \text{ km} = 2000 \text{ m} : unchecked
  d = 2 → 3 1/2 = 3.5 : unchecked
  d = 2 → 2{3 + 1} = 8 : unchecked
  d = 2 → \cancel{2} \cdot 3 = 6 : unchecked`
  .trim()
  .split('\n')
  .map((row) => row.trim().split(' : '));

it.each(ROWS)('%s ends in a line that is %s', (boards, expected) => {
  const verifiedBoards = verifyBoards(boards.split(' → '), null, 'en');
  expect(verifiedBoards.at(-1).verification).toBe(expected);
});
