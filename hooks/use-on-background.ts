import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` when the app moves to the background. iOS system dialogs do not count. */
export function useOnBackground(callback: () => void): void {
  const handleBackground = useEffectEvent(callback);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') handleBackground();
    });
    return () => subscription.remove();
  }, []);
}
