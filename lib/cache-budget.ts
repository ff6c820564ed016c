import type { PersistedClient } from '@tanstack/react-query-persist-client';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Bounds the time that one save spends measuring queries. */
const MAX_QUERY_COUNT = 40;

/** SQLite stores text as UTF-8, in which a Chinese or Hindi character takes three bytes. */
export function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

function compareByRetention(first: PersistedQuery, second: PersistedQuery): number {
  const getRank = (query: PersistedQuery): number => (query.meta?.cachePriority === 'high' ? 0 : 1);
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** A failed refetch must not be restored as the state of a later launch. */
function clearQueryError(query: PersistedQuery): PersistedQuery {
  const state = { ...query.state, error: null, fetchFailureReason: null, fetchFailureCount: 0 };
  return { ...query, state: { ...state, status: 'success' } };
}

/**
 * Returns `client` as JSON of at most `maxBytes`. High-priority queries are kept first, then the
 * most recently fetched. A query that does not fit is skipped.
 */
export function serializeWithinBudget(client: PersistedClient, maxBytes: number): string {
  const serializeQueries = (queries: PersistedQuery[]): string =>
    JSON.stringify({ ...client, clientState: { mutations: [], queries } });
  const rankedQueries = client.clientState.queries.map(clearQueryError).sort(compareByRetention);
  const keptQueries: PersistedQuery[] = [];
  let remainingBytes = maxBytes - getByteLength(serializeQueries([]));

  for (const query of rankedQueries.slice(0, MAX_QUERY_COUNT)) {
    const queryBytes = getByteLength(`${JSON.stringify(query)},`);
    if (queryBytes > remainingBytes) continue;
    keptQueries.push(query);
    remainingBytes -= queryBytes;
  }
  return serializeQueries(keptQueries);
}
