/** Parts of TeX whose "=" is not a transformation: subscripts, bonds, and <=, >=, != and ==. */
const IGNORED_PARTS = /(?:_|\\ce)\s*\{(?:[^{}]|\{[^{}]*\})*\}|\\not\s*=|[<>!=]=/g;
const TEXT_COMMAND = /\\(?:text|textrm|mbox)\s*\{([^{}]*)\}/g;
const CONJUNCTION = /^[\s,;]*(?:or|and|o|u|y|e|或|或者|且|和|या|और)[\s,;]*$|[,;]/iu;
/** An "=" with nothing on its left continues the row or segment before it. */
const CONTINUED_ROW = /(?:\\\\|\\q?quad)[\s&{}]*=/g;
const IMPLICATION = /\\(?:Rightarrow|Longrightarrow|implies|iff|Leftrightarrow)\b|[⇒⇔]/g;
const TOKEN = /\\\\|\\[a-zA-Z]+|\\.|\d(?:,|\{,\})\d|[=()[\],;]/g;
const SEPARATORS = ['\\\\', ',', ';', '\\lor', '\\vee', '\\land', '\\wedge', '\\quad', '\\qquad'];

/**
 * True when `tex` shows more than one "=" transformation, as in "a = b = c" or "2x = 8 ⇒ x = 4".
 * Rows of a system, lists of roots, "\sum_{i=1}" and "P(X = 2) = 0.3" are not chains.
 */
export function hasEqualityChain(tex: string): boolean {
  const source = tex
    .replace(IGNORED_PARTS, '')
    .replace(TEXT_COMMAND, (_, text: string) => (CONJUNCTION.test(text) ? ';' : text))
    .replace(CONTINUED_ROW, '=');
  if (source.split(IMPLICATION).filter((part) => part.includes('=')).length > 1) return true;

  // One entry per open bracket: whether its current segment has had an "=".
  const hasEqualsByDepth = [false];
  for (const [token] of source.matchAll(TOKEN)) {
    const depth = hasEqualsByDepth.length - 1;
    if (token === '=' && hasEqualsByDepth[depth]) return true;
    if (token === '=') hasEqualsByDepth[depth] = true;
    else if (SEPARATORS.includes(token)) hasEqualsByDepth[depth] = false;
    else if (token === '(' || token === '[') hasEqualsByDepth.push(false);
    else if ((token === ')' || token === ']') && depth > 0) hasEqualsByDepth.pop();
  }
  return false;
}
