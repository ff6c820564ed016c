/** Derives malformed requests from the OpenAPI document, so that a new route is covered at once. */
import { describe, expect, it } from 'vitest';
import openApiDocument from '../openapi.json';
import { createFakeStoreVerifier } from '../dev/fake-store-verifier';
import { systemClock } from '../src/clock';
import { buildTestLesson, createBlankImage } from './support/lessons';
import { createWav } from './support/wav';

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
    const accessToken = getAccessToken(lesson, operation);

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

function getAccessToken(lesson, operation) {
  return { ...lesson.family, ...lesson }[`${operation.security[0]?.accessToken[0]}Token`];
}

const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';

function createPart(disposition, content) {
  const header = `--boundary\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  return Buffer.concat([header, content, '\r\n'].map((chunk) => Buffer.from(chunk)));
}

function createFilePart(content) {
  return createPart('name="file"; filename="upload"', content);
}

function joinParts(...parts) {
  return Buffer.concat([...parts, Buffer.from('--boundary--\r\n')]);
}

const JPEG = await createBlankImage().jpeg().toBuffer();

/** Each entry is a content type and a payload that no route accepts. */
const BAD_BODIES = {
  'no body': [undefined, undefined],
  'empty JSON': ['application/json', ''],
  'truncated JSON': ['application/json', '{"text": "1'],
  'a JSON array': ['application/json', '[]'],
  'JSON null': ['application/json', 'null'],
  'deeply nested JSON': ['application/json', '['.repeat(50_000) + ']'.repeat(50_000)],
  '2 MB of JSON': ['application/json', JSON.stringify({ text: 'x'.repeat(2_000_000) })],
  'invalid UTF-8': ['application/json', Buffer.from([0xff, 0xfe, 0x00])],
  'an unknown content type': ['application/xml', '<text/>'],
  'multipart without a boundary': ['multipart/form-data', joinParts(createFilePart(JPEG))],
  'multipart without parts': [MULTIPART_TYPE, joinParts()],
  'multipart with a text field': [MULTIPART_TYPE, joinParts(createPart('name="file"', 'text'))],
  'multipart that ends inside its file': [MULTIPART_TYPE, createFilePart(JPEG).subarray(0, -50)],
  'an empty file': [MULTIPART_TYPE, joinParts(createFilePart(''))],
  'a text file': [MULTIPART_TYPE, joinParts(createFilePart('text '.repeat(1000)))],
  'a truncated JPEG': [MULTIPART_TYPE, joinParts(createFilePart(JPEG.subarray(0, 400)))],
  'a truncated WAV': [MULTIPART_TYPE, joinParts(createFilePart(createWav(1).subarray(0, 30)))],
  'a 16 MB file': [MULTIPART_TYPE, joinParts(createFilePart(Buffer.alloc(16 * 2 ** 20)))],
};

describe('a malformed body', () => {
  const operations = OPERATIONS.filter(([, , operation]) => operation.requestBody);

  it.each(operations)('is refused with a 4xx on %s %s', async (method, path, operation) => {
    const transcriber = { transcribeRecording: async () => 'one plus one' };
    const lesson = await buildTestLesson({ runsJobs: false, transcriber });
    const url = path.replace('{id}', lesson.profileId).replace('{index}', '0');
    const authorization = `Bearer ${getAccessToken(lesson, operation)}`;

    const failures = [];
    for (const [description, [contentType, payload]] of Object.entries(BAD_BODIES)) {
      const headers = { authorization, ...(contentType && { 'content-type': contentType }) };
      const { statusCode } = await lesson.app.inject({ method, url, headers, payload });
      if (![400, 413, 415, 422].includes(statusCode)) failures.push({ description, statusCode });
    }
    expect(failures).toEqual([]);
  });
});
