let suspensionCount = 0;

export function isBackgroundLockSuspended(): boolean {
  return suspensionCount > 0;
}

/**
 * Keeps the parent screens unlocked while `action` runs. Android reports the app as backgrounded
 * while the store's purchase sheet is open, and the purchase is verified with the parent token.
 */
export async function suspendBackgroundLock<Result>(
  action: () => Promise<Result>,
): Promise<Result> {
  suspensionCount += 1;
  try {
    return await action();
  } finally {
    suspensionCount -= 1;
  }
}
