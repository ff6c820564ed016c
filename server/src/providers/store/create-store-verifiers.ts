import { readFileSync } from 'node:fs';
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { androidpublisher } from '@googleapis/androidpublisher';
import { JWT, OAuth2Client } from 'google-auth-library';
import { z } from 'zod';
import { ConfigError, type Config } from '../../config';
import { createAppStoreVerifier } from './app-store-verifier';
import { createGooglePlayVerifier } from './google-play-verifier';
import type { StoreVerifier, StoreVerifiers } from './store-verifier';

const APPLE_SETTINGS = [
  'APPLE_BUNDLE_ID',
  'APPLE_APP_ID',
  'APPLE_ISSUER_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY_PATH',
  'APPLE_ROOT_CERTIFICATE_PATHS',
] as const;

const GOOGLE_SETTINGS = [
  'GOOGLE_PLAY_PACKAGE_NAME',
  'GOOGLE_PLAY_KEY_PATH',
  'GOOGLE_PLAY_PUSH_EMAIL',
] as const;

const serviceAccountKeySchema = z.object({ client_email: z.string(), private_key: z.string() });

type ConfigWith<Names extends readonly (keyof Config)[]> = Config &
  Required<Pick<Config, Names[number]>>;

/** Returns whether every one of `names` is set. Throws when only some are. */
function hasSettings<Names extends readonly (keyof Config)[]>(
  config: Config,
  names: Names,
): config is ConfigWith<Names> {
  const missingNames = names.filter((name) => config[name] === undefined);
  if (missingNames.length > 0 && missingNames.length < names.length) {
    throw new ConfigError(`Incomplete store configuration. Missing: ${missingNames.join(', ')}`);
  }
  return missingNames.length === 0;
}

function configureAppStore(config: ConfigWith<typeof APPLE_SETTINGS>): StoreVerifier {
  const { APPLE_BUNDLE_ID: bundleId, APPLE_APP_ID, APPLE_KEY_ID, APPLE_ISSUER_ID } = config;
  const signingKey = readFileSync(config.APPLE_PRIVATE_KEY_PATH, 'utf8');
  const rootCertificates = config.APPLE_ROOT_CERTIFICATE_PATHS.map((path) => readFileSync(path));
  const checksRevocation = true;
  // App Review and TestFlight buy in Sandbox, whose data Apple also signs.
  const environmentNames = [Environment.PRODUCTION, Environment.SANDBOX] as const;
  return createAppStoreVerifier(
    environmentNames.map((name) => ({
      name,
      dataVerifier: new SignedDataVerifier(
        rootCertificates,
        checksRevocation,
        name,
        bundleId,
        APPLE_APP_ID,
      ),
      apiClient: new AppStoreServerAPIClient(
        signingKey,
        APPLE_KEY_ID,
        APPLE_ISSUER_ID,
        bundleId,
        name,
      ),
    })),
  );
}

function configureGooglePlay(config: ConfigWith<typeof GOOGLE_SETTINGS>): StoreVerifier {
  const key = serviceAccountKeySchema.parse(
    JSON.parse(readFileSync(config.GOOGLE_PLAY_KEY_PATH, 'utf8')),
  );
  const auth = new JWT({
    email: key.client_email,
    key: key.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
  });
  return createGooglePlayVerifier({
    packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
    publisher: androidpublisher({ version: 'v3', auth }),
    identityClient: new OAuth2Client(),
    pushAudience: `${config.PUBLIC_URL}/store-notifications/google_play`,
    pushEmail: config.GOOGLE_PLAY_PUSH_EMAIL,
  });
}

export function createStoreVerifiers(config: Config): StoreVerifiers {
  return {
    app_store: hasSettings(config, APPLE_SETTINGS) ? configureAppStore(config) : undefined,
    google_play: hasSettings(config, GOOGLE_SETTINGS) ? configureGooglePlay(config) : undefined,
  };
}
