// Writes the rules of the app's input fields from the request schemas in server/openapi.json.
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const { paths } = require('../server/openapi.json');

const OUTPUT_PATH = path.join(__dirname, '../lib/api/generated-input-rules.ts');

function getProperties({ content }) {
  return content['application/json'].schema.properties;
}

/** Returns a literal, which Babel compiles for Hermes, unlike a pattern in a string. */
function formatPattern(source) {
  return source && String(new RegExp(source, 'u'));
}

function formatDeclaration([name, value]) {
  if (value === undefined) throw new Error(`server/openapi.json has no value for ${name}.`);
  return `export const ${name} = ${value};\n`;
}

const { email, password } = getProperties(paths['/auth/sign-up'].post.requestBody);
const { firstName, pin } = getProperties(paths['/profiles'].post.requestBody);
const { items: profiles } = getProperties(paths['/profiles'].get.responses[200]);
const { text } = getProperties(paths['/problems'].post.requestBody);

const rules = {
  EMAIL_PATTERN: formatPattern(email.pattern),
  EMAIL_MAX_LENGTH: email.maxLength,
  PASSWORD_MIN_LENGTH: password.minLength,
  PASSWORD_MAX_LENGTH: password.maxLength,
  FIRST_NAME_PATTERN: formatPattern(firstName['x-pattern']),
  MAX_FIRST_NAME_LETTER_COUNT: firstName['x-max-letter-count'],
  PIN_PATTERN: formatPattern(pin.pattern),
  PIN_LENGTH: /\{(\d+)\}/.exec(pin.pattern)?.[1],
  MAX_PROFILE_COUNT: profiles.maxItems,
  MAX_TEXT_LENGTH: text['x-max-length'],
};

const header = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';
writeFileSync(OUTPUT_PATH, header + Object.entries(rules).map(formatDeclaration).join(''));
