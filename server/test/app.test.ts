import { describe, expect, it } from 'vitest';
import { buildTestApp } from './support/test-app';

describe('app', () => {
  it('reports health while the database is reachable', async () => {
    const { sendRequest } = await buildTestApp();
    expect((await sendRequest('GET', '/health')).json()).toEqual({ status: 'ok' });
  });

  it('answers an unknown path with not_found', async () => {
    const { sendRequest } = await buildTestApp();
    expect((await sendRequest('GET', '/missing')).json().code).toBe('not_found');
  });
});
