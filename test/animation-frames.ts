import { act } from '@testing-library/react-native';

/** FlashList finishes loading in an animation frame, which is outside any act() of the test. */
export function wrapAnimationFramesInAct() {
  const requestFrame = globalThis.requestAnimationFrame;
  globalThis.requestAnimationFrame = (callback) =>
    requestFrame((timeMs) => act(() => callback(timeMs)));
}
