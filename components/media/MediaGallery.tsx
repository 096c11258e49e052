import type { ReactElement } from 'react';

import type { Attachment } from '@/domain/media/media';

import { ClipView } from './ClipView';
import { MediaCarousel } from './MediaCarousel';

/** The photos of a post, work or place, followed by its clips. The parent spaces them. */
export function MediaGallery({ media }: { media: readonly Attachment[] }): ReactElement {
  const images = media.filter(({ kind }) => kind === 'image');
  const clips = media.filter(({ kind }) => kind !== 'image');
  // The keys reset the page and the playback when a list recycles the enclosing card.
  return (
    <>
      {images.length > 0 && <MediaCarousel key={images.map(({ id }) => id).join()} images={images} />}
      {clips.map((clip) => (
        <ClipView key={clip.id} media={clip} />
      ))}
    </>
  );
}
