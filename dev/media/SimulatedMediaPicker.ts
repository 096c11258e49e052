import { getSeedImage, getSeedVideo, SEED_IMAGE_NAMES } from '@/dev/seed/seedMedia';
import { getElementAt } from '@/domain/array';
import { AppError } from '@/domain/errors';
import type {
  CapturedFile,
  ImagePickOptions,
  MediaPicker,
  PickSource,
} from '@/lib/platform/media/mediaServices';

/** Picks one sample file at a time, unless a selection is queued or `usesDelegate` is set. */
export class SimulatedMediaPicker implements MediaPicker {
  delegate: MediaPicker | null = null;
  usesDelegate = false;
  isCameraDenied = false;
  private readonly queuedSelections: CapturedFile[][] = [];
  private pickedImageCount = 0;

  /** Sets the result of the next pick. No files is a cancellation. */
  queueFiles(files: CapturedFile[]): void {
    this.queuedSelections.push(files);
  }

  async pickImages(options: ImagePickOptions): Promise<CapturedFile[]> {
    this.assertPermission(options.source);
    const selection = this.queuedSelections.shift()?.slice(0, options.maxCount);
    return selection ?? this.getActiveDelegate()?.pickImages(options) ?? [this.getNextSampleImage()];
  }

  async pickVideo(source: PickSource): Promise<CapturedFile[]> {
    this.assertPermission(source);
    const { url, durationS } = getSeedVideo();
    const sample: CapturedFile = { uri: url, contentType: 'video/mp4', durationS };
    return this.queuedSelections.shift() ?? this.getActiveDelegate()?.pickVideo(source) ?? [sample];
  }

  private assertPermission(source: PickSource): void {
    if (source === 'camera' && this.isCameraDenied) throw new AppError('media/CAMERA_DENIED');
  }

  private getActiveDelegate(): MediaPicker | null {
    return this.usesDelegate ? this.delegate : null;
  }

  private getNextSampleImage(): CapturedFile {
    const name = getElementAt(SEED_IMAGE_NAMES, this.pickedImageCount % SEED_IMAGE_NAMES.length);
    this.pickedImageCount += 1;
    return { uri: getSeedImage(name).url, contentType: 'image/jpeg', durationS: null };
  }
}
