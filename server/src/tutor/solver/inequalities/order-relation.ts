import type { Relation } from '../../math/expression';

export function isOrderRelation({ operator }: Relation): boolean {
  return '<≤>≥'.includes(operator);
}
