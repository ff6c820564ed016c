import type { ProblemInput } from '@/hooks/use-problems';
import type { PhotoProblem } from '@/lib/api/lesson-types';

export function getPhotoProblemInput(
  photoId: string,
  { text, pageIndex }: PhotoProblem,
): ProblemInput {
  return { text, inputKind: 'photo', photoId, pageIndex };
}
