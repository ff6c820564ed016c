const INSTRUCTION_WORDS = `each the answer answers problem problems equation equations expression
  expressions inequality inequalities solve evaluate calculate complete completely simplest lowest
  terms number numbers value write reduce divide expand area`.split(/\s+/);

/** An F without its thin arms is read as I, l, 1 or T. */
const BROKEN_CAPITAL_F = /^[Il1T]['’]?(?=(?:ind|actor)\b)/;

function getSkeleton(word: string): string {
  return word.toLowerCase().replaceAll('c', 'e').replaceAll('n', 'u');
}

const WORDS_BY_SKELETON = new Map(INSTRUCTION_WORDS.map((word) => [getSkeleton(word), word]));

/** A thin crossbar turns e into c, blur confuses n and u, and one such letter makes an instruction unknown to the solver. */
export function correctSpelling(text: string): string {
  return text.replace(BROKEN_CAPITAL_F, 'F').replace(/\p{L}+/gu, (word) => {
    const knownWord = WORDS_BY_SKELETON.get(getSkeleton(word));
    if (!knownWord) return word;
    return [...word]
      .map((letter, index) => ('cnu'.includes(letter) ? knownWord[index] : letter))
      .join('');
  });
}
