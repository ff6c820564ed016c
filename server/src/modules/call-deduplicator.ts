export type CallDeduplicator<Result> = (
  key: string,
  call: () => Promise<Result>,
) => Promise<Result>;

/** Concurrent calls with the same `key` share one execution. Results are not cached. */
export function createCallDeduplicator<Result>(): CallDeduplicator<Result> {
  const pendingCalls = new Map<string, Promise<Result>>();
  return (key, call) => {
    const pendingCall = pendingCalls.get(key) ?? call().finally(() => pendingCalls.delete(key));
    pendingCalls.set(key, pendingCall);
    return pendingCall;
  };
}
