import { type Attachment, isMediaRef } from '@/domain/media/media';

import type { TrackContent } from './track';

type AttachmentOwner = Pick<TrackContent, 'media' | 'places'>;

/** Returns the attachments of the track itself, then those of each place. */
export function listAttachments({ media, places }: AttachmentOwner): Attachment[] {
  return [...media, ...places.flatMap((place) => place.media)];
}

export function listMediaUrls(track: AttachmentOwner): string[] {
  return listAttachments(track)
    .filter(isMediaRef)
    .map(({ url }) => url);
}

/** Applies `update` to the attachment list of the track and of each place. */
export function updateAttachments(
  content: TrackContent,
  update: (attachments: Attachment[]) => Attachment[],
): TrackContent {
  return {
    ...content,
    media: update(content.media),
    places: content.places.map((place) => ({ ...place, media: update(place.media) })),
  };
}

export function removeAttachment(content: TrackContent, mediaId: string): TrackContent {
  return updateAttachments(content, (attachments) => attachments.filter(({ id }) => id !== mediaId));
}
