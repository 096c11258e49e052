import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { FeedItem } from '@/domain/community/feedItem';

import { useContentActions } from './ContentActionsContext';

interface ShareButtonProps {
  item: FeedItem;
  variant?: 'floating' | 'plain';
}

/** Renders nothing for a hidden item, which nobody else could open. */
export function ShareButton({ item, variant }: ShareButtonProps): ReactElement | null {
  const { t } = useTranslation('community');
  const { showShareSheet } = useContentActions();
  if (item.status === 'hidden') return null;
  return (
    <IconButton
      icon="share-outline"
      variant={variant}
      label={t('share')}
      onPress={() => showShareSheet(item)}
    />
  );
}
