/** Derives malformed requests from the OpenAPI document, so that a new route is covered at once. */
import { describe, expect, it } from 'vitest';
import openApiDocument from '../openapi.json';
import { createFakeStoreVerifier } from '../dev/fake-store-verifier';
import { systemClock } from '../src/clock';
import { buildTestLesson } from './support/lessons';

const BAD_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 53,
  [],
  {},
  '',
  ' ',
  'a\0b',
  '\ud800',
  "%_\\';--",
  '__proto__',
  'x'.repeat(30_000),
];

const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => [method.toUpperCase(), path, operation]),
);

/** Returns a value that passes `schema`, so that a bad value beside it reaches the handler. */
function createValidValue(name, schema) {
  const valuesByName = { email: 'new@example.com', pin: '1234', topicId: 'addition' };
  const valuesByType = {
    integer: schema.minimum,
    boolean: true,
    array: ['addition'],
    string: 'abcdefgh',
  };
  return (
    valuesByName[name] ??
    schema.examples?.[0] ??
    schema.enum?.[0] ??
    valuesByType[(schema.anyOf?.[0] ?? schema).type] ??
    0
  );
}

/** Returns every field of an operation as `{ location, name, schema, isRequired }`. */
function listFields({ parameters = [], requestBody }) {
  const { properties = {}, required = [] } = requestBody?.content['application/json']?.schema ?? {};
  return [
    ...parameters.map(({ in: location, name, schema, required: isRequired }) => ({
      location,
      name,
      schema,
      isRequired,
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      location: 'body',
      name,
      schema,
      isRequired: required.includes(name),
    })),
  ];
}

function formatUrl(path, values) {
  const encode = (value) => encodeURIComponent(String(value).toWellFormed());
  const query = Object.entries(values.query).map(([name, value]) => `${name}=${encode(value)}`);
  return `${path.replace(/\{(\w+)\}/g, (_, name) => encode(values.path[name]))}?${query.join('&')}`;
}

describe('a bad value in any one field', () => {
  const operations = OPERATIONS.filter(([, , operation]) => listFields(operation).length > 0);

  it.each(operations)('causes no 500 on %s %s', async (method, path, operation) => {
    const storeVerifier = createFakeStoreVerifier(systemClock);
    const lesson = await buildTestLesson({
      isSubscribed: true,
      storeVerifiers: { app_store: storeVerifier, google_play: storeVerifier },
    });
    const idsByResource = {
      profiles: lesson.profileId,
      sessions: await lesson.solveProblem(),
      'practice-problems': (await lesson.post('/practice-problems', { topicId: 'addition' })).json()
        .id,
    };
    const scope = operation.security[0]?.accessToken[0];
    const accessToken = { ...lesson.family, ...lesson }[`${scope}Token`];

    const fields = listFields(operation);
    const validValues = { path: {}, query: {}, body: {} };
    for (const { location, name, schema } of fields.filter(({ isRequired }) => isRequired)) {
      validValues[location][name] = createValidValue(name, schema);
    }
    validValues.path.id = idsByResource[path.split('/')[1]] ?? crypto.randomUUID();

    const failures = [];
    for (const { location, name } of fields) {
      for (const badValue of BAD_VALUES) {
        const values = {
          ...validValues,
          [location]: { ...validValues[location], [name]: badValue },
        };
        const body = operation.requestBody && values.body;
        const response = await lesson.sendRequest(
          method,
          formatUrl(path, values),
          accessToken,
          body,
        );
        if (response.statusCode === 500) failures.push({ name, badValue });
      }
    }
    expect(failures).toEqual([]);
  });
});
