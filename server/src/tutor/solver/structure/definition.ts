/** A named expression such as "y = 2x" or "f(x) = 2x". */
export interface Definition {
  name: string;
  /** With its brackets, such as "(x)", or empty. */
  argument: string;
  body: string;
}

const DEFINITION = /^([a-zα-ω])(?:_\d)?(\([a-zα-ω]\))? ?= ?([^=]+)$/i;

export function readDefinition(math: string): Definition | null {
  const [, name, argument = '', body] = DEFINITION.exec(math) ?? [];
  return name && body ? { name, argument, body } : null;
}
