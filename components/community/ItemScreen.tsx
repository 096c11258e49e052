import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FriendshipButton } from '@/components/friends/FriendshipButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { type FeedItem, getAuthorId, isItemOfType, type ItemOfType } from '@/domain/community/feedItem';
import { useFeedItem } from '@/lib/hooks/community/useFeedItem';
import { useBlockedUserIds } from '@/lib/hooks/friends/useBlockedUserIds';

import { BlockedState } from './BlockedState';
import { ContentActionsProvider } from './ContentActionsProvider';
import { FeedSkeleton } from './FeedSkeleton';
import { WorkSkeleton } from './WorkSkeleton';

interface ItemScreenProps<Type extends FeedItem['type']> {
  type: Type;
  id: string;
  renderContent: (item: ItemOfType<Type>) => ReactElement;
}

/** A screen about one post or work. It renders every state but the content, which is `renderContent`. */
export function ItemScreen<Type extends FeedItem['type']>({
  type,
  id,
  renderContent,
}: ItemScreenProps<Type>): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const blockedUserIds = useBlockedUserIds();
  const { data: item, error, refetch } = useFeedItem({ type, id });
  const isBlocked = item ? blockedUserIds.includes(getAuthorId(item)) : false;

  if (item && isItemOfType(item, type) && !isBlocked) {
    return (
      <Screen>
        <ContentActionsProvider key={id} onPostDeleted={() => navigation.isFocused() && navigation.goBack()}>
          {renderContent(item)}
        </ContentActionsProvider>
      </Screen>
    );
  }

  const itemType: FeedItem['type'] = type;
  const skeleton = type === 'post' ? <FeedSkeleton cardCount={1} /> : <WorkSkeleton />;
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        {item && isBlocked && (
          <BlockedState>
            <FriendshipButton userId={getAuthorId(item)} size="medium" />
          </BlockedState>
        )}
        {item === null && (
          <EmptyState
            icon="eye-off-outline"
            title={t(`unavailable.${itemType}.title`)}
            message={t(`unavailable.${itemType}.message`)}
          >
            <Button variant="tonal" label={t('unavailable.action')} onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
        {item === undefined &&
          (error ? <ErrorState error={error} onRetry={() => void refetch()} /> : skeleton)}
      </ScrollContent>
    </Screen>
  );
}
