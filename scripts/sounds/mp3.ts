import { createMp3Encoder } from 'wasm-media-encoders';

import { SAMPLE_RATE } from './signal';

/** In kbit/s. The encoder writes no VBR header, so only a constant rate gives players the duration. */
export type Bitrate = 32 | 48;

/** Encodes `samples` in [-1, 1] as mono MP3. */
export async function encodeMp3(samples: Float64Array, bitrate: Bitrate): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  encoder.configure({
    channels: 1,
    sampleRate: SAMPLE_RATE,
    outputSampleRate: SAMPLE_RATE,
    bitrate,
  });
  // The encoder reuses its output buffer, so the frames are copied before the next call.
  const frames = Buffer.from(encoder.encode([Float32Array.from(samples)]));
  return Buffer.concat([frames, encoder.finalize()]);
}
