import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getAccessToken } from './auth-store';
import { getByteLength, serializeWithinBudget } from './cache-budget';

const CACHE_KEY_PREFIX = 'chalkstep.cache.';

/** A profile's cache is one row, and Android cannot read a row of about 2 MB or more. */
export const MAX_PROFILE_CACHE_BYTES = 1_200_000;

/** Android limits the database to 6 MB, and replacing a row can briefly take space for both. */
export const MAX_TOTAL_CACHE_BYTES = 4_000_000;

const cacheStorage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  // The persister throttles writes, so one can arrive after sign-out has erased the caches.
  setItem: async (key: string, value: string) => {
    if (getAccessToken('account')) await AsyncStorage.setItem(key, value);
  },
};

function createProfilePersister(profileId: string): Persister {
  const persister = createAsyncStoragePersister({
    storage: cacheStorage,
    key: CACHE_KEY_PREFIX + profileId,
    serialize: (client) => serializeWithinBudget(client, MAX_PROFILE_CACHE_BYTES),
  });
  let savedVersion: string | undefined;

  return {
    ...persister,
    // Every query event calls this. Rewriting an unchanged row would drop frames while scrolling.
    async persistClient(client) {
      const version = client.clientState.queries
        .map(({ queryHash, state }) => `${queryHash}:${state.dataUpdateCount}`)
        .join();
      if (version === savedVersion) return;
      savedVersion = version;
      await persister.persistClient(client);
    },
  };
}

/** Returns the options that keep one profile's queries under a storage key of its own. */
export function createPersistOptions(
  profileId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createProfilePersister(profileId),
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // A query whose last refetch failed keeps its data, and stays in the cache.
      shouldDehydrateQuery: (query) =>
        query.meta?.cachePriority !== undefined && query.state.data !== undefined,
    },
  };
}

async function listCacheKeys(excludedProfileIds: string[]): Promise<string[]> {
  const excludedKeys = excludedProfileIds.map((profileId) => CACHE_KEY_PREFIX + profileId);
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX) && !excludedKeys.includes(key));
}

/** Erases the cache of every profile that is not in `keptProfileIds`. */
export async function pruneProfileCaches(keptProfileIds: string[]): Promise<void> {
  const staleKeys = await listCacheKeys(keptProfileIds);
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}

/** Reserves a full cache for the open profile, and divides the rest among the other profiles. */
export async function shrinkSiblingCaches(openProfileId: string): Promise<void> {
  const keys = await listCacheKeys([openProfileId]);
  const maxBytes = (MAX_TOTAL_CACHE_BYTES - MAX_PROFILE_CACHE_BYTES) / keys.length;
  if (maxBytes >= MAX_PROFILE_CACHE_BYTES) return;

  for (const key of keys) {
    const row = await cacheStorage.getItem(key);
    if (row === null || getByteLength(row) <= maxBytes) continue;
    const client = JSON.parse(row) as PersistedClient;
    await cacheStorage.setItem(key, serializeWithinBudget(client, maxBytes));
  }
}
