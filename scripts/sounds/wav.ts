import { SAMPLE_RATE } from './signal';

const HEADER_BYTE_COUNT = 44;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_767;

/** Encodes `samples` in [-1, 1] as mono 16-bit PCM. Throws a RangeError instead of clipping. */
export function encodeWav(samples: Float64Array): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(FORMAT_CHUNK_BYTE_COUNT, 16);
  file.writeUInt16LE(PCM_FORMAT, 20);
  file.writeUInt16LE(CHANNEL_COUNT, 22);
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) => {
    file.writeInt16LE(
      Math.round(sample * FULL_SCALE),
      HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE,
    );
  });
  return file;
}

/** Decodes a `file` with the layout that `encodeWav` writes. */
export function decodeWav(file: Buffer): Float64Array {
  return Float64Array.from(
    { length: (file.length - HEADER_BYTE_COUNT) / BYTES_PER_SAMPLE },
    (_, index) => file.readInt16LE(HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE) / FULL_SCALE,
  );
}
