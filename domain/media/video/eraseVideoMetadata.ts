import { AppError } from '@/domain/errors';

import {
  type Box,
  eraseBox,
  findBox,
  getFourCharacterCode,
  type RandomAccessFile,
  readChildBoxes,
  readView,
} from './boxes';
import { eraseSamples } from './eraseSamples';

// Each camera maker stores the location in a box of its own, hence an allowlist of the boxes that playback needs.
const PLAYBACK_FILE_BOXES = ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx'];
const PLAYBACK_MOVIE_BOXES = ['mvhd', 'mvex', 'trak'];
/** `tkhd` holds the rotation. */
const PLAYBACK_TRACK_BOXES = ['tkhd', 'tapt', 'edts', 'mdia'];
const PLAYBACK_MEDIA_BOXES = ['mdhd', 'hdlr', 'minf'];
const PLAYBACK_HANDLERS = ['vide', 'soun'];
const HANDLER_TYPE_OFFSET = 8;

function eraseOtherBoxes(
  file: RandomAccessFile,
  boxes: readonly Box[],
  allowedTypes: readonly string[],
): void {
  boxes.filter(({ type }) => !allowedTypes.includes(type)).forEach((box) => eraseBox(file, box));
}

function eraseTrackMetadata(file: RandomAccessFile, track: Box, isFragmented: boolean): void {
  const media = findBox(file, track, ['mdia']);
  const handler = media && findBox(file, media, ['hdlr']);
  if (!media || !handler) throw new AppError('media/UNSUPPORTED_FILE');
  const payload = readView(file, handler.payloadStart, handler.end);

  if (PLAYBACK_HANDLERS.includes(getFourCharacterCode(payload, HANDLER_TYPE_OFFSET))) {
    eraseOtherBoxes(file, readChildBoxes(file, track), PLAYBACK_TRACK_BOXES);
    eraseOtherBoxes(file, readChildBoxes(file, media), PLAYBACK_MEDIA_BOXES);
  } else {
    // Action cameras and dashcams log their position in a metadata or subtitle track. The sample tables of
    // a fragmented file do not list its samples, which therefore cannot be erased.
    if (isFragmented) throw new AppError('media/UNSUPPORTED_FILE');
    eraseSamples(file, track);
    eraseBox(file, track);
  }
}

/**
 * Erases the location, and all other metadata, of an MP4 or QuickTime file in place, without reading its
 * frames. Throws `media/UNSUPPORTED_FILE` for any other file, since its location could not be removed.
 */
export function eraseVideoMetadata(file: RandomAccessFile): void {
  try {
    const fileBoxes = readChildBoxes(file, { payloadStart: 0, end: file.sizeBytes });
    const movie = fileBoxes.find(({ type }) => type === 'moov');
    if (!movie) throw new AppError('media/UNSUPPORTED_FILE');

    const movieBoxes = readChildBoxes(file, movie);
    const isFragmented = movieBoxes.some(({ type }) => type === 'mvex');
    movieBoxes
      .filter(({ type }) => type === 'trak')
      .forEach((track) => eraseTrackMetadata(file, track, isFragmented));
    eraseOtherBoxes(file, movieBoxes, PLAYBACK_MOVIE_BOXES);
    eraseOtherBoxes(file, fileBoxes, PLAYBACK_FILE_BOXES);
  } catch (error) {
    // A DataView throws a RangeError when a table is shorter than its entry count.
    throw error instanceof RangeError ? new AppError('media/UNSUPPORTED_FILE', {}, { cause: error }) : error;
  }
}
