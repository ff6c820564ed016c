/** Stacks lines of TeX, which keeps a long calculation within the width of a phone. */
export function stackLines(lines: string[]): string {
  return lines.length === 1
    ? lines.join('')
    : `\\begin{array}{l}${lines.join(' \\\\ ')}\\end{array}`;
}
