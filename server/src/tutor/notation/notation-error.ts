/** TeX that cannot be rendered. The message can quote part of the TeX. */
export class NotationError extends Error {
  override readonly name = 'NotationError';
}
