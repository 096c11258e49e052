import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { type FeedItem, getAuthorId, getPublicationDate } from '@/domain/community/feedItem';

import { Byline } from './Byline';
import { FeedCardFrame } from './FeedCardFrame';
import { HiddenNotice } from './HiddenNotice';
import { ItemMenuButton } from './ItemMenuButton';
import { ReactionButtons } from './ReactionButtons';
import { ShareButton } from './ShareButton';

interface ItemCardProps {
  item: FeedItem;
  onCommentsPress?: () => void;
  children: ReactNode;
}

/** The author, menu and reactions around the content of a post or work. */
export function ItemCard({ item, onCommentsPress, children }: ItemCardProps): ReactElement {
  const isEdited = item.type === 'post' && item.editedAt !== null;
  return (
    <FeedCardFrame>
      <View style={styles.header}>
        <Byline userId={getAuthorId(item)} date={getPublicationDate(item)} isEdited={isEdited} />
        <ItemMenuButton item={item} variant="plain" />
      </View>
      <HiddenNotice item={item} />
      {children}
      <View style={styles.footer}>
        <ReactionButtons item={item} onCommentsPress={onCommentsPress} />
        <ShareButton item={item} variant="plain" />
      </View>
    </FeedCardFrame>
  );
}

// The negative margins align the icons, not their touch targets, with the content.
const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  footer: { flexDirection: 'row', marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
});
