import { describe, expect, it } from 'vitest';
import { getClientAddress } from '../../src/plugins/client-address';

describe('getClientAddress', () => {
  it.each([
    ['192.0.2.1', '::ffff:192.0.2.1', true],
    ['192.0.2.1', '192.0.2.2', false],
    ['2001:db8::1', '2001:db8::ffff:2', true],
    ['2001:db8::1', '2001:db8:0:1::1', false],
  ])('treats %s and %s as one client: %s', (first, second, expected) => {
    expect(getClientAddress({ ip: first }) === getClientAddress({ ip: second })).toBe(expected);
  });
});
