import type { Statement } from '../../../math/expression';
import type { Operand } from './operands';

export type ProseToken<Tag> = Operand | { kind: 'keyword'; tag: Tag };

type OperandOfKind<Kind> = Extract<Operand, { kind: Kind }>;

/** The keywords and the math of a request, in reading order, with nothing left unread. */
export class ProseRequest<Tag extends string> {
  constructor(readonly tokens: readonly ProseToken<Tag>[]) {}

  get keywords(): Tag[] {
    return this.tokens.flatMap((token) => (token.kind === 'keyword' ? token.tag : []));
  }

  get statements(): Statement[] {
    return this.getOperands('statement').map(({ statement }) => statement);
  }

  hasKeyword(...tags: Tag[]): boolean {
    return this.keywords.some((tag) => tags.includes(tag));
  }

  /** Tests that every keyword is one of `tags`, and that every operand is of one of `kinds`. */
  hasOnly(tags: readonly Tag[], kinds: readonly Operand['kind'][]): boolean {
    return this.tokens.every((token) =>
      token.kind === 'keyword' ? tags.includes(token.tag) : kinds.includes(token.kind),
    );
  }

  getOperands<Kind extends Operand['kind']>(kind: Kind): OperandOfKind<Kind>[] {
    return this.tokens.filter((token): token is OperandOfKind<Kind> => token.kind === kind);
  }

  /** Returns the operands that follow each `tag`, up to the next keyword. */
  getOperandsAfter(tag: Tag): Operand[] {
    let lastTag: Tag | null = null;
    return this.tokens.flatMap((token) => {
      if (token.kind !== 'keyword') return lastTag === tag ? token : [];
      lastTag = token.tag;
      return [];
    });
  }
}
