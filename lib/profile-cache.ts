import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getAccessToken } from './auth-store';

const KEY_PREFIX = 'chalkstep.cache.';

/** YouTube data in a cached lesson may be kept for 30 days. */
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

const cacheStorage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  // The persister throttles writes, so one can arrive after sign-out has erased the caches.
  setItem: async (key: string, value: string) => {
    if (getAccessToken('account')) await AsyncStorage.setItem(key, value);
  },
};

/** Returns the options that keep one profile's queries under a storage key of its own. */
export function createPersistOptions(
  profileId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({ storage: cacheStorage, key: KEY_PREFIX + profileId }),
    maxAge: MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // A query whose last refetch failed keeps its data, and stays in the cache.
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}

/** Erases the cache of every profile that is not in `keptProfileIds`. */
export async function pruneProfileCaches(keptProfileIds: string[]): Promise<void> {
  const keptKeys = keptProfileIds.map((profileId) => KEY_PREFIX + profileId);
  const keys = await AsyncStorage.getAllKeys();
  const staleKeys = keys.filter((key) => key.startsWith(KEY_PREFIX) && !keptKeys.includes(key));
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}
