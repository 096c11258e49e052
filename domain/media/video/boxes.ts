import { AppError } from '@/domain/errors';

const HEADER_SIZE_BYTES = 8;
const LARGE_HEADER_SIZE_BYTES = 16;
const ERASE_BLOCK_SIZE_BYTES = 1024 * 1024;
const FREE_TYPE = Uint8Array.from('free', (character) => character.charCodeAt(0));

export interface RandomAccessFile {
  sizeBytes: number;
  readBytes(offset: number, length: number): Uint8Array;
  writeBytes(offset: number, bytes: Uint8Array): void;
}

/** A box (ISO/IEC 14496-12) of an MP4 or QuickTime file. The offsets count from the start of the file. */
export interface Box {
  type: string;
  start: number;
  payloadStart: number;
  end: number;
}

export function readView(file: RandomAccessFile, start: number, end: number): DataView {
  const bytes = file.readBytes(start, end - start);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function getFourCharacterCode(view: DataView, offset: number): string {
  return String.fromCharCode(...[0, 1, 2, 3].map((index) => view.getUint8(offset + index)));
}

export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

function readBox(file: RandomAccessFile, start: number, parentEnd: number): Box {
  const header = readView(file, start, Math.min(start + LARGE_HEADER_SIZE_BYTES, parentEnd));
  // A size of 1 indicates a 64-bit size, and a size of 0 extends to the end of the parent.
  const isLarge = header.getUint32(0) === 1;
  const size = isLarge ? getUint64(header, HEADER_SIZE_BYTES) : header.getUint32(0);
  const payloadStart = start + (isLarge ? LARGE_HEADER_SIZE_BYTES : HEADER_SIZE_BYTES);
  const end = size === 0 ? parentEnd : start + size;
  if (end < payloadStart || end > parentEnd) throw new AppError('media/UNSUPPORTED_FILE');
  return { type: getFourCharacterCode(header, 4), start, payloadStart, end };
}

export function readChildBoxes(file: RandomAccessFile, parent: Pick<Box, 'payloadStart' | 'end'>): Box[] {
  const boxes: Box[] = [];
  let offset = parent.payloadStart;
  while (offset + HEADER_SIZE_BYTES <= parent.end) {
    const box = readBox(file, offset, parent.end);
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

/** Follows `path`, a list of box types, down from `parent`. */
export function findBox(file: RandomAccessFile, parent: Box, path: readonly string[]): Box | undefined {
  return path.reduce<Box | undefined>(
    (box, type) => box && readChildBoxes(file, box).find((child) => child.type === type),
    parent,
  );
}

export function eraseBytes(file: RandomAccessFile, start: number, end: number): void {
  if (end > file.sizeBytes) throw new AppError('media/UNSUPPORTED_FILE');
  for (let offset = start; offset < end; offset += ERASE_BLOCK_SIZE_BYTES) {
    file.writeBytes(offset, new Uint8Array(Math.min(ERASE_BLOCK_SIZE_BYTES, end - offset)));
  }
}

/** Turns `box` into zeroed padding of the same size, which keeps every offset in the file valid. */
export function eraseBox(file: RandomAccessFile, box: Box): void {
  file.writeBytes(box.start + 4, FREE_TYPE);
  eraseBytes(file, box.payloadStart, box.end);
}
