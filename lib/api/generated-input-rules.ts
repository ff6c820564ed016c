// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const EMAIL_PATTERN = /^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$/u;
export const EMAIL_MAX_LENGTH = 254;
export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 128;
export const FIRST_NAME_PATTERN = /^\p{L}(?:\p{M}|\u200C|\u200D|[ '’‐-]?\p{L})*$/u;
export const MAX_FIRST_NAME_LETTER_COUNT = 30;
export const PIN_PATTERN = /^[0-9]{4}$/u;
export const PIN_LENGTH = 4;
export const MAX_PROFILE_COUNT = 10;
export const MAX_TEXT_LENGTH = 2000;
