import Prism from 'prismjs';
import 'prismjs/components/prism-java';
import 'prismjs/components/prism-matlab';
import 'prismjs/components/prism-python';

interface CodeToken {
  text: string;
  /** Prism's token type, or `plain`. */
  type: string;
}

function flattenTokens(stream: Prism.TokenStream, type: string): CodeToken[] {
  if (typeof stream === 'string') return [{ text: stream, type }];
  if (Array.isArray(stream)) return stream.flatMap((child) => flattenTokens(child, type));
  return flattenTokens(stream.content, stream.type);
}

/** Returns the tokens of each line. A token that spans lines is split at each line break. */
export function tokenizeCode(source: string, language: string): CodeToken[][] {
  const stream = Prism.tokenize(source.trimEnd(), Prism.languages[language] ?? {});
  const lines: CodeToken[][] = [[]];
  for (const { text, type } of flattenTokens(stream, 'plain')) {
    text.split(/\r?\n/).forEach((part, partIndex) => {
      if (partIndex > 0) lines.push([]);
      if (part !== '') lines.at(-1)?.push({ text: part, type });
    });
  }
  return lines;
}
