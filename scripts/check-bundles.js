// Checks the output of `npm run export`. Usage: node scripts/check-bundles.js [export directory]
const { readFileSync } = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 5_400_000;
const PLATFORMS = ['ios', 'android'];
/** Matches a source map's entry for a project file that only development or a test may load. */
const DEV_MODULE_PATTERN = /^\/(dev|e2e|server|test)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Returns the password and the email addresses of the accounts that the dev server seeds. */
function readDevLogins() {
  const source = readFileSync(path.join(__dirname, '../server/dev/seed-data.ts'), 'utf8');
  const matches = [...source.matchAll(/(?:SEED_PASSWORD =|email:) '([^']+)'/g)];
  if (matches.length === 0) throw new Error('server/dev/seed-data.ts has no login to search for.');
  return matches.map(([, value]) => value);
}

function listViolations(bundle, modulePaths) {
  const devModules = modulePaths.filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath));
  const devLogins = readDevLogins().filter((value) => bundle.includes(value));
  const violations = [
    ...devModules.map((modulePath) => `contains the module ${modulePath}`),
    ...devLogins.map((value) => `contains the dev login "${value}"`),
  ];
  if (!modulePaths.includes('/index.ts')) violations.push('does not contain the entry /index.ts');
  if (bundle.length > MAX_BUNDLE_BYTES) violations.push(`exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return violations;
}

const exportDirectory = process.argv[2] ?? 'dist';
const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json'));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  const bundle = readFileSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  for (const violation of listViolations(bundle, sources)) {
    console.error(`The ${platform} bundle ${violation}.`);
    process.exitCode = 1;
  }
}
