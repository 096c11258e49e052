import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { type FeedItem, getAuthorId, getItemPath } from '@/domain/community/feedItem';

import { useContentActions } from './ContentActionsContext';

interface ItemMenuButtonProps {
  item: FeedItem;
  variant?: 'floating' | 'plain';
}

export function ItemMenuButton({ item, variant }: ItemMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showMenu } = useContentActions();
  return (
    <IconButton
      icon="dots-horizontal"
      variant={variant}
      label={t('actions.more')}
      onPress={() => showMenu({ path: getItemPath(item), authorId: getAuthorId(item), status: item.status })}
    />
  );
}
