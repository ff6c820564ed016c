const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;

/**
 * Writes the real sizes into `wav` and returns it. A synthesizer that streams its output declares
 * placeholder sizes, from which players compute a duration of hours.
 */
export function setWavSizes(wav: Buffer): Buffer {
  if (wav.toString('ascii', 0, 4) !== 'RIFF' || wav.toString('ascii', 8, 12) !== 'WAVE') {
    throw new Error(`Synthesized audio of ${wav.length} bytes is not a WAV file.`);
  }
  wav.writeUInt32LE(wav.length - CHUNK_HEADER_BYTES, 4);

  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= wav.length) {
    const declaredSize = wav.readUInt32LE(offset + 4);
    const remainingSize = wav.length - offset - CHUNK_HEADER_BYTES;
    if (wav.toString('ascii', offset, offset + 4) === 'data') {
      if (declaredSize === 0 || declaredSize > remainingSize) {
        wav.writeUInt32LE(remainingSize, offset + 4);
      }
      return wav;
    }
    // Chunks are padded to an even size.
    offset += CHUNK_HEADER_BYTES + declaredSize + (declaredSize % 2);
  }
  throw new Error(`Synthesized WAV file of ${wav.length} bytes has no data chunk.`);
}
