import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useUserId } from '@/contexts/RuntimeContext';
import type { FeedFilter } from '@/domain/community/feedItem';
import { useMainNavigation } from '@/navigation/useMainNavigation';

const ICONS = { post: 'text-box-outline', track: 'map-marker-path' } as const;

/** Invites the user to contribute, except on another author's page. */
export function EmptyFeed({ filter: { type, category, authorId } }: { filter: FeedFilter }): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useMainNavigation();
  const userId = useUserId();
  const canContribute = authorId === undefined || authorId === userId;

  function startContribution(): void {
    if (type === 'post') navigation.navigate('PostComposer', { category });
    else navigation.navigate('Tabs', { screen: 'Tracks' }, { pop: true });
  }

  return (
    <EmptyState
      icon={ICONS[type]}
      title={t(`empty.${type}.title`)}
      message={t(`empty.${type}.${canContribute ? 'invitation' : 'otherAuthor'}`)}
    >
      {canContribute && <Button label={t(`empty.${type}.action`)} onPress={startContribution} />}
    </EmptyState>
  );
}
