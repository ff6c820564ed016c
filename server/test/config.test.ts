import { describe, expect, it } from 'vitest';
import { readDefaultEnvironment } from '../dev/environment';
import { parseConfig } from '../src/config';
import { createStoreVerifiers } from '../src/providers/store/create-store-verifiers';

const ENVIRONMENT = { ...readDefaultEnvironment(), PUBLIC_URL: 'https://example.com/' };

describe('configuration', () => {
  it('names every missing setting at once', () => {
    expect(() => parseConfig({})).toThrow(/DATABASE_URL.*PUBLIC_URL.*SMTP_URL/s);
  });

  it('does not print a rejected value', () => {
    const environment = { ...ENVIRONMENT, DATABASE_URL: 'mysql://user:secret@localhost/name' };
    expect(() => parseConfig(environment)).toThrow(/^(?!.*secret).*DATABASE_URL/s);
  });

  it('treats a blank variable as unset', () => {
    expect(parseConfig({ ...ENVIRONMENT, PORT: ' ' }).PORT).toBe(3000);
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(parseConfig(ENVIRONMENT).PUBLIC_URL).toBe('https://example.com');
  });

  it('names the missing settings of a partly configured store', () => {
    const config = parseConfig({ ...ENVIRONMENT, GOOGLE_PLAY_PACKAGE_NAME: 'com.example.app' });
    expect(() => createStoreVerifiers(config)).toThrow(
      'GOOGLE_PLAY_KEY_PATH, GOOGLE_PLAY_PUSH_EMAIL',
    );
  });
});
