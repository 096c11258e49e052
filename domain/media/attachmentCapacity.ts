import { MAX_IMAGE_COUNT } from './limits';
import type { Attachment } from './media';

/** A track or place holds images and one audio clip or video. A post holds images or one video. */
export type AttachmentOwner = 'track' | 'post';

export interface AttachmentCapacity {
  imageCount: number;
  canAddVideo: boolean;
  canAddAudio: boolean;
}

/** Returns what can still be added to `attachments`. */
export function getAttachmentCapacity(
  attachments: readonly Pick<Attachment, 'kind'>[],
  owner: AttachmentOwner,
): AttachmentCapacity {
  const hasClip = attachments.some(({ kind }) => kind !== 'image');
  const imageCount = MAX_IMAGE_COUNT - attachments.filter(({ kind }) => kind === 'image').length;
  return owner === 'track'
    ? { imageCount, canAddVideo: !hasClip, canAddAudio: !hasClip }
    : { imageCount: hasClip ? 0 : imageCount, canAddVideo: attachments.length === 0, canAddAudio: false };
}
