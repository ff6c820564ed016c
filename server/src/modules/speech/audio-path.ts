import type { AppContext } from '../../context';

export type SpeechContext = Pick<AppContext, 'speechSynthesizer'>;

/** Returns the path of a resource's audio, or null when the server has no speech output. */
export function getAudioPath(context: SpeechContext, resourcePath: string): string | null {
  // AVPlayer on iOS needs the file extension.
  return context.speechSynthesizer ? `${resourcePath}/speech.wav` : null;
}
