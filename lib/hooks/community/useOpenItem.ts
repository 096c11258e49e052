import type { ItemKey } from '@/domain/community/feedItem';
import { useMainNavigation } from '@/navigation/useMainNavigation';

export function useOpenItem({ type, id }: ItemKey): Record<'openItem' | 'openComments', () => void> {
  const navigation = useMainNavigation();
  if (type === 'post') {
    return {
      openItem: () => navigation.navigate('Post', { postId: id }),
      openComments: () => navigation.navigate('Post', { postId: id, startsAtComments: true }),
    };
  }
  return {
    openItem: () => navigation.navigate('Work', { trackId: id }),
    openComments: () => navigation.navigate('WorkComments', { trackId: id }),
  };
}
