const SAMPLE_RATE_HZ = 8000;
const WAV_HEADER_SIZE_BYTES = 44;
const NOTE_DURATION_S = 0.4;
const MELODY_HZ = [392, 440, 523, 659, 587, 523, 440, 330];

/** Synthesizes a repeating melody as an 8-bit mono WAV file. */
export function synthesizeAudio(durationS: number): Buffer {
  const samples = Uint8Array.from({ length: durationS * SAMPLE_RATE_HZ }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const frequencyHz = MELODY_HZ[Math.floor(timeS / NOTE_DURATION_S) % MELODY_HZ.length] ?? 0;
    const envelope = Math.exp((-5 * (timeS % NOTE_DURATION_S)) / NOTE_DURATION_S);
    return 128 + 60 * envelope * Math.sin(2 * Math.PI * frequencyHz * timeS);
  });

  const header = Buffer.alloc(WAV_HEADER_SIZE_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_SIZE_BYTES - 8 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per frame
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}
