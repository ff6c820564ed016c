import { describe, expect, it } from 'vitest';
import { newProfileSchema } from '../../../src/modules/profiles/schemas';
import { NEW_CHILD, setUpFamily, setUpFamilyWithLearner } from '../../support/families';

const NEW_SELF = { ...NEW_CHILD, kind: 'self', grade: 'adult' };

describe('first name', () => {
  const parseName = (firstName) =>
    newProfileSchema.safeParse({ ...NEW_CHILD, firstName }).data?.firstName;

  it.each([
    'José',
    '小明',
    'प्रिया',
    'Mary-Jane',
    "D'Arcy",
    'D’Arcy',
    'Ana María',
    'A',
    'a'.repeat(30),
  ])('accepts %s', (name) => expect(parseName(name)).toBe(name));

  it.each([
    ['  Ana   María ', 'Ana María'],
    ['Jose\u0301', 'José'],
  ])('normalizes "%s"', (name, expected) => expect(parseName(name)).toBe(expected));

  it.each(['', ' ', 'Mia2', '<b>Mia</b>', 'Mia-', '-Mia', 'A--B', '😀', '\u0301', 'a'.repeat(31)])(
    'rejects "%s"',
    (name) => expect(parseName(name)).toBeUndefined(),
  );
});

describe('creating a profile', () => {
  it('activates a self profile without mail', async () => {
    const { sendRequest, parentToken, mailer } = await setUpFamily();
    const response = await sendRequest('POST', '/profiles', parentToken, NEW_SELF);
    expect([response.json().status, mailer.sentMails]).toEqual(['active', []]);
  });

  it('refuses a self profile with a school grade', async () => {
    const { sendRequest, parentToken } = await setUpFamily();
    const response = await sendRequest('POST', '/profiles', parentToken, {
      ...NEW_SELF,
      grade: '5',
    });
    expect(response.json().code).toBe('invalid_self_grade');
  });

  it('allows one self profile under concurrent requests', async () => {
    const { sendRequest, parentToken } = await setUpFamily();
    const responses = await Promise.all(
      [1, 2].map(() => sendRequest('POST', '/profiles', parentToken, NEW_SELF)),
    );
    expect(responses.flatMap((response) => response.json().code ?? [])).toEqual([
      'self_profile_exists',
    ]);
  });

  it('allows 10 profiles under concurrent requests', async () => {
    const { sendRequest, parentToken } = await setUpFamily();
    const responses = await Promise.all(
      Array.from({ length: 11 }, () => sendRequest('POST', '/profiles', parentToken, NEW_CHILD)),
    );
    expect(responses.flatMap((response) => response.json().code ?? [])).toEqual([
      'profile_limit_reached',
    ]);
  });

  it.each(['123', '12345', '12a4', 1234])('rejects the PIN %j', async (pin) => {
    const { sendRequest, parentToken } = await setUpFamily();
    const response = await sendRequest('POST', '/profiles', parentToken, { ...NEW_CHILD, pin });
    expect(response.json().fields).toEqual(['pin']);
  });
});

describe('editing a profile', () => {
  it('lets the parent change the name, grade and language', async () => {
    const { sendRequest, parentToken, profileId } = await setUpFamilyWithLearner();
    const changes = { firstName: 'Leo', grade: '8', language: 'hi' };
    await sendRequest('PATCH', `/profiles/${profileId}`, parentToken, changes);
    expect((await sendRequest('GET', '/profiles', parentToken)).json().items).toMatchObject([
      changes,
    ]);
  });

  it('ignores a status in the body', async () => {
    const { sendRequest, parentToken } = await setUpFamily();
    const { id } = (await sendRequest('POST', '/profiles', parentToken, NEW_CHILD)).json();
    const response = await sendRequest('PATCH', `/profiles/${id}`, parentToken, {
      status: 'active',
    });
    expect(response.json().status).toBe('pending_confirmation');
  });

  it('refuses a school grade for a self profile', async () => {
    const { sendRequest, parentToken } = await setUpFamily();
    const { id } = (await sendRequest('POST', '/profiles', parentToken, NEW_SELF)).json();
    const response = await sendRequest('PATCH', `/profiles/${id}`, parentToken, { grade: '3' });
    expect(response.json().code).toBe('invalid_self_grade');
  });

  it('lets a learner change its language', async () => {
    const { sendRequest, learnerToken, profileId } = await setUpFamilyWithLearner();
    const response = await sendRequest('PATCH', `/profiles/${profileId}`, learnerToken, {
      language: 'es',
    });
    expect(response.json().language).toBe('es');
  });

  it('does not let a learner change its grade', async () => {
    const { sendRequest, learnerToken, profileId } = await setUpFamilyWithLearner();
    const response = await sendRequest('PATCH', `/profiles/${profileId}`, learnerToken, {
      grade: 'adult',
    });
    expect(response.json().code).toBe('wrong_scope');
  });
});
