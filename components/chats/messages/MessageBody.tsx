import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AudioClipPlayer } from '@/components/media/AudioClipPlayer';
import { WorkLink } from '@/components/tracks/WorkLink';
import { Card } from '@/components/ui/Card';
import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { radius } from '@/constants/theme';
import type { OutgoingContent } from '@/domain/chats/outgoingMessage';

import { ImageBubble } from './ImageBubble';
import { LocationCard } from './LocationCard';
import { CARD_WIDTH } from './MessageCard';
import type { MessageProps } from './messageProps';
import { RequestCard } from './RequestCard';
import { RouteCard } from './RouteCard';
import { TextBubble } from './TextBubble';

export function MessageBody({ message, ...props }: MessageProps<OutgoingContent['kind']>): ReactElement {
  switch (message.kind) {
    case 'text':
      return <TextBubble message={message} {...props} />;
    case 'image':
      return <ImageBubble message={message} {...props} />;
    case 'location':
      return <LocationCard message={message} {...props} />;
    case 'route':
      return <RouteCard message={message} {...props} />;
    case 'request':
      return <RequestCard message={message} {...props} />;
    case 'voice':
      return (
        <Card color={props.isOwn ? 'primary' : 'surface'} style={styles.voiceNote}>
          <AudioClipPlayer media={message.body.media} variant={props.isOwn ? 'ownBubble' : 'bubble'} />
        </Card>
      );
    case 'track':
      return (
        <Card style={styles.track}>
          <CompactTextScope>
            <WorkLink trackId={message.body.trackId} fallbackTitle={message.body.title} />
          </CompactTextScope>
        </Card>
      );
  }
}

const styles = StyleSheet.create({
  voiceNote: { borderRadius: radius.full },
  track: { width: CARD_WIDTH, padding: 6 },
});
