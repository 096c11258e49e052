import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommentThread } from '@/components/community/CommentThread';
import { ItemScreen } from '@/components/community/ItemScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import type { MainScreenProps } from '@/navigation/types';

export function WorkCommentsScreen({ route }: MainScreenProps<'WorkComments'>): ReactElement {
  const { t } = useTranslation('community');
  const { scrollOffset, scrollProps } = useScreenScroll();
  return (
    <ItemScreen
      type="track"
      id={route.params.trackId}
      renderContent={(work) => (
        <>
          <ScreenHeader title={t('comments.title')} subtitle={work.title} scrollOffset={scrollOffset} />
          <CommentThread {...scrollProps} item={work} />
        </>
      )}
    />
  );
}
