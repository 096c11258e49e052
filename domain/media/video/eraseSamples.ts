import { AppError } from '@/domain/errors';

import { type Box, eraseBytes, findBox, getUint64, type RandomAccessFile, readView } from './boxes';

const VERSION_AND_FLAGS_SIZE_BYTES = 4;
/** First chunk, samples per chunk and description index. */
const CHUNK_RUN_SIZE_BYTES = 12;

function readTable(file: RandomAccessFile, track: Box, type: string): DataView | undefined {
  const box = findBox(file, track, ['mdia', 'minf', 'stbl', type]);
  return box && readView(file, box.payloadStart + VERSION_AND_FLAGS_SIZE_BYTES, box.end);
}

function readChunkOffsets(file: RandomAccessFile, track: Box): number[] {
  const wideTable = readTable(file, track, 'co64');
  const table = wideTable ?? readTable(file, track, 'stco');
  if (!table) throw new AppError('media/UNSUPPORTED_FILE');
  const offsets: number[] = [];
  for (let index = 0; index < table.getUint32(0); index += 1) {
    offsets.push(wideTable ? getUint64(table, 4 + index * 8) : table.getUint32(4 + index * 4));
  }
  return offsets;
}

function sumSampleSizes(sizeTable: DataView, startIndex: number, sampleCount: number): number {
  const uniformSizeBytes = sizeTable.getUint32(0);
  if (uniformSizeBytes > 0) return uniformSizeBytes * sampleCount;
  let sizeBytes = 0;
  for (let index = startIndex; index < startIndex + sampleCount; index += 1) {
    sizeBytes += sizeTable.getUint32(8 + index * 4);
  }
  return sizeBytes;
}

/** Zeroes the samples of `track`, which lie in chunks between those of the other tracks. */
export function eraseSamples(file: RandomAccessFile, track: Box): void {
  const runTable = readTable(file, track, 'stsc');
  const sizeTable = readTable(file, track, 'stsz');
  if (!runTable || !sizeTable) throw new AppError('media/UNSUPPORTED_FILE');

  let runIndex = 0;
  let sampleIndex = 0;
  let samplesPerChunk = 0;
  readChunkOffsets(file, track).forEach((chunkOffset, chunkIndex) => {
    const runOffset = 4 + runIndex * CHUNK_RUN_SIZE_BYTES;
    // The table numbers chunks from 1.
    if (runIndex < runTable.getUint32(0) && runTable.getUint32(runOffset) === chunkIndex + 1) {
      samplesPerChunk = runTable.getUint32(runOffset + 4);
      runIndex += 1;
    }
    eraseBytes(file, chunkOffset, chunkOffset + sumSampleSizes(sizeTable, sampleIndex, samplesPerChunk));
    sampleIndex += samplesPerChunk;
  });
}
