import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { FeedItem } from '@/domain/community/feedItem';

/** Tells the author that a moderator hid `item`. Renders nothing for a visible item. */
export function HiddenNotice({ item }: { item: FeedItem }): ReactElement | null {
  const { t } = useTranslation('community');
  if (item.status === 'visible') return null;
  return <Notice icon="eye-off-outline" color="warningContainer" message={t(`hidden.${item.type}`)} />;
}
