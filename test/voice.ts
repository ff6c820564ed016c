/** These helpers need Jest's fake timers. */
import { act, fireEvent, screen } from '@testing-library/react-native';

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function toggleRecording() {
  fireEvent(
    screen.getByRole('button', { name: /Start recording|Stop and send/ }),
    'accessibilityTap',
  );
  await advanceTime(0);
}

export async function recordFor(durationMs: number) {
  await toggleRecording();
  await advanceTime(durationMs);
  await toggleRecording();
}
