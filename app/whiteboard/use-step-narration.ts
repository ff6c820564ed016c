import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { type Narration, useNarration, useNarrationPrefetch } from '@/hooks/use-narration';
import { useSafetyCard } from '@/hooks/use-safety-card';
import type { Step } from '@/lib/api/lesson-types';

/** Speaks each step as it becomes current, prefetches the next, and yields to a safety card. */
export function useStepNarration(steps: Step[], stepIndex: number): Narration {
  const narration = useNarration();
  const isOnline = useIsOnline();
  const hasSafetyCard = useSafetyCard().card !== null;
  const getAudioPath = (index: number): string | null =>
    isOnline ? (steps[index]?.audioPath ?? null) : null;

  const speakStep = useEffectEvent((index: number) => narration.playAudio(getAudioPath(index)));
  useEffect(() => speakStep(stepIndex), [stepIndex]);
  useNarrationPrefetch(getAudioPath(stepIndex + 1));

  const { stop } = narration;
  useEffect(() => {
    if (hasSafetyCard) stop();
  }, [hasSafetyCard, stop]);

  return narration;
}
