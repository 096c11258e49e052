import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { type AppLink, hasLinkTarget, parseLink } from '@/domain/links/appLink';
import { type MainNavigation, useMainNavigation } from '@/navigation/useMainNavigation';

function openLink(navigation: MainNavigation, link: AppLink): void {
  switch (link.kind) {
    case 'location':
      return navigation.navigate('RoutePreview', { destination: link.place });
    case 'route':
      return navigation.navigate('RoutePreview', link.plan);
    case 'work':
      return navigation.navigate('Work', { trackId: link.trackId });
    case 'post':
      return navigation.navigate('Post', { postId: link.postId });
  }
}

/** Opens the links that the app receives. Call it from a signed-in screen, so that a link is deferred until sign-in. */
export function useOpenPendingLink(): void {
  const { pendingLink } = useAppServices();
  const url = useStore(pendingLink, (state) => state.url);
  const navigation = useMainNavigation();
  const { showError } = useToast();

  useEffect(() => {
    if (url === null) return;
    pendingLink.setState({ url: null });
    try {
      if (hasLinkTarget(url)) openLink(navigation, parseLink(url));
    } catch (error) {
      showError(error);
    }
  }, [navigation, pendingLink, showError, url]);
}
