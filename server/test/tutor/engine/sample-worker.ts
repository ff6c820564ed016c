export function doubleNumber(value: number) {
  return value * 2;
}

export function throwError(message: string) {
  throw new Error(message);
}

export function blockForever() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}
