import { useState } from 'react';

interface PullToRefresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Shows the spinner only for the user's own pull, and not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, onRefresh: handleRefresh };
}
