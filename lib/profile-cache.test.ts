import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { clearAuthState, setAccessToken } from './auth-store';
import {
  createPersistOptions,
  MAX_PROFILE_CACHE_BYTES,
  MAX_TOTAL_CACHE_BYTES,
  pruneProfileCaches,
  shrinkSiblingCaches,
} from './profile-cache';
import { createQueryClient } from './query-client';

const LARGE_LESSON = 'x'.repeat(160_000);

/** Returns a client with a path, followed by one lesson for each text, oldest first. */
function createFilledClient(lessonTexts: string[]) {
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(['path'], { meta: { cachePriority: 'high' } });
  queryClient.setQueryDefaults(['lesson'], { meta: { cachePriority: 'low' } });
  queryClient.setQueryData(['path'], 'saved path', { updatedAt: 1 });
  lessonTexts.forEach((text, index) =>
    queryClient.setQueryData(['lesson', index], text, { updatedAt: index + 2 }),
  );
  return queryClient;
}

function saveCache(profileId: string, queryClient: QueryClient) {
  return persistQueryClientSave({ queryClient, ...createPersistOptions(profileId) });
}

async function restoreCache(profileId: string) {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(profileId) });
  return queryClient;
}

function listLessonIndexes(queryClient: QueryClient) {
  return queryClient.getQueriesData({ queryKey: ['lesson'] }).map(([queryKey]) => queryKey[1]);
}

async function getStoredBytes() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.reduce((total, [, value]) => total + Buffer.byteLength(value ?? ''), 0);
}

async function openEachProfile(profileCount: number) {
  for (let index = 0; index < profileCount; index += 1) {
    await shrinkSiblingCaches(`profile-${index}`);
    await saveCache(`profile-${index}`, createFilledClient(Array(10).fill(LARGE_LESSON)));
  }
}

beforeEach(async () => {
  await AsyncStorage.clear();
  setAccessToken('account', 'account-token');
});

test.each(['x', 'क'])('a row of "%s" characters stays within its byte limit', async (character) => {
  await saveCache('leo', createFilledClient(Array(40).fill(character.repeat(60_000))));

  expect(await getStoredBytes()).toBeLessThanOrEqual(MAX_PROFILE_CACHE_BYTES);
  expect(await getStoredBytes()).toBeGreaterThan(MAX_PROFILE_CACHE_BYTES * 0.8);
});

test('a full cache keeps the newest lessons', async () => {
  await saveCache('leo', createFilledClient(Array(10).fill(LARGE_LESSON)));

  expect(listLessonIndexes(await restoreCache('leo'))).toEqual([9, 8, 7, 6, 5, 4, 3]);
});

test('a full cache keeps the path, although it is the oldest query', async () => {
  await saveCache('leo', createFilledClient(Array(100).fill('')));

  expect((await restoreCache('leo')).getQueryData(['path'])).toBe('saved path');
});

test('a lesson larger than the cache does not evict the others', async () => {
  await saveCache('leo', createFilledClient(['small', 'x'.repeat(MAX_PROFILE_CACHE_BYTES)]));

  expect(listLessonIndexes(await restoreCache('leo'))).toEqual([0]);
});

test('ten full profiles stay within the total limit', async () => {
  await openEachProfile(10);

  expect(await getStoredBytes()).toBeLessThanOrEqual(MAX_TOTAL_CACHE_BYTES);
});

test("a shrunk cache keeps the profile's path and newest lesson", async () => {
  await openEachProfile(10);

  const queryClient = await restoreCache('profile-0');

  expect(queryClient.getQueryData(['path'])).toBe('saved path');
  expect(listLessonIndexes(queryClient)).toEqual([9]);
});

test('a failed refetch is restored with its data and without its error', async () => {
  const queryClient = createFilledClient([]);
  await queryClient.prefetchQuery({
    queryKey: ['path'],
    queryFn: () => Promise.reject(new Error('The server is unreachable.')),
  });
  await saveCache('leo', queryClient);

  expect((await restoreCache('leo')).getQueryState(['path'])).toMatchObject({
    data: 'saved path',
    status: 'success',
    error: null,
  });
});

test('a query that is not persisted causes no write', async () => {
  const queryClient = createFilledClient([]);
  const options = { queryClient, ...createPersistOptions('leo') };
  await persistQueryClientSave(options);

  queryClient.setQueryData(['videos'], 'video titles');
  await persistQueryClientSave(options);

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

test('updated data is written again', async () => {
  const queryClient = createFilledClient([]);
  const options = { queryClient, ...createPersistOptions('leo') };
  await persistQueryClientSave(options);

  queryClient.setQueryData(['path'], 'updated path');
  await persistQueryClientSave(options);

  expect((await restoreCache('leo')).getQueryData(['path'])).toBe('updated path');
});

test('a write that arrives after sign-out is dropped', async () => {
  clearAuthState();
  await saveCache('leo', createFilledClient([]));

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("pruning erases only a deleted profile's cache", async () => {
  await saveCache('leo', createFilledClient([]));
  await saveCache('mia', createFilledClient([]));

  await pruneProfileCaches(['mia']);

  expect(await AsyncStorage.getAllKeys()).toEqual(['chalkstep.cache.mia']);
});
