import type { ResponseBody } from '@/lib/api/send-request';

type ProfileReply = ResponseBody<'post', '/profiles'>;

export function createProfile(overrides: Partial<ProfileReply> = {}): ProfileReply {
  return {
    id: 'mia',
    firstName: 'Mia',
    grade: '3',
    language: 'en',
    kind: 'child',
    status: 'active',
    lockedForSeconds: 0,
    confirmationMailStatus: null,
    resendCooldownSeconds: 0,
    createdAt: '2027-01-04T12:00:00.000Z',
    ...overrides,
  };
}

/** A stubApi reply with one page of `items`. */
export function createPageReply(items: unknown[], nextCursor: string | null = null) {
  return { body: { items, nextCursor } };
}

export function createErrorReply(status: number, code: string, details: object = {}) {
  return { status, body: { code, message: code, ...details } };
}
