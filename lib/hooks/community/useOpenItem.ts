import type { ItemKey } from '@/domain/community/feedItem';
import { useMainNavigation } from '@/navigation/useMainNavigation';

export function useOpenItem({ type, id }: ItemKey): Record<'openItem' | 'openComments', () => void> {
  const navigation = useMainNavigation();
  const openPost = (): void => navigation.navigate('Post', { postId: id });
  if (type === 'post') return { openItem: openPost, openComments: openPost };
  return {
    openItem: () => navigation.navigate('Work', { trackId: id }),
    openComments: () => navigation.navigate('WorkComments', { trackId: id }),
  };
}
