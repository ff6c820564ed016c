/**
 * Caches the result of the pure function `read` for its last `text`, which many methods and passes
 * read in turn. Callers share the result and must not mutate it.
 */
export function memoizeLast<Result>(read: (text: string) => Result): (text: string) => Result {
  let last: { text: string; result: Result } | undefined;
  return (text) => {
    if (last?.text !== text) last = { text, result: read(text) };
    return last.result;
  };
}
