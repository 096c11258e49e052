import type { ReactElement } from 'react';

import type { Attachment } from '@/domain/media/media';

import { AudioClipPlayer } from './AudioClipPlayer';
import { VideoClipPlayer } from './VideoClipPlayer';

export function ClipView({ media }: { media: Attachment }): ReactElement {
  return media.kind === 'video' ? <VideoClipPlayer media={media} /> : <AudioClipPlayer media={media} />;
}
