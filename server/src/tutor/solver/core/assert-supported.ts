import { MathError } from '../../math/math-error';

/** Rejects the problem as `unsupported` unless `condition` holds. */
export function assertSupported(condition: boolean, description: string): asserts condition {
  if (!condition) throw new MathError('unsupported', `Expected ${description}`);
}

/** Returns `value`, or rejects the problem as `unsupported` when it is missing. */
export function requireValue<Value>(value: Value | null | undefined, description: string): Value {
  assertSupported(value !== null && value !== undefined, description);
  return value;
}
