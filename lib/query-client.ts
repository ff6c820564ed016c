import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { ApiError } from './api/api-error';

declare module '@tanstack/react-query' {
  interface Register {
    /**
     * `cachePriority` saves the query in the open profile's offline cache. A full cache evicts
     * "low" queries first.
     */
    queryMeta: { cachePriority?: 'high' | 'low' };
  }
}

/** Retries once after a dropped connection or a server error, and never after a refusal. */
function shouldRetry(failureCount: number, error: Error): boolean {
  const isTransient =
    error instanceof ApiError && (error.code === 'network' || (error.status ?? 0) >= 500);
  return isTransient && failureCount < 1 && onlineManager.isOnline();
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // An offline request fails with code "network" and the screen says so, instead of pausing.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetry,
        // A collected query would also leave the offline cache.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Reports the device's connectivity and foreground state to TanStack Query. */
export function connectQueryManagers(): void {
  onlineManager.setEventListener((setOnline) => {
    const reportState = (state: NetworkState): void => setOnline(state.isConnected !== false);
    const refreshState = (): void => void getNetworkStateAsync().then(reportState);
    refreshState();
    const subscriptions = [
      addNetworkStateListener(reportState),
      // A suspended app can miss the event for a restored connection.
      AppState.addEventListener('change', refreshState),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  });

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
