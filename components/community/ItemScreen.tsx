import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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

interface ItemScreenProps<Type extends FeedItem['type']> {
  type: Type;
  id: string;
  renderContent: (item: ItemOfType<Type>) => ReactElement;
}

/** A screen about one post or work. It shows why there is nothing to show, or else `renderContent`. */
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
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        {isBlocked && <BlockedState />}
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
          (error ? (
            <ErrorState error={error} onRetry={() => void refetch()} />
          ) : (
            <FeedSkeleton cardCount={1} />
          ))}
      </ScrollContent>
    </Screen>
  );
}
