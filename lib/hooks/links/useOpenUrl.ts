import { openURL } from 'expo-linking';

import { useAppServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { AppError } from '@/domain/errors';
import { hasLinkTarget } from '@/domain/links/appLink';

/** Returns a function that opens a Flockway link in the app, and any other URL through the system. */
export function useOpenUrl(): (url: string) => void {
  const { pendingLink } = useAppServices();
  const { showError } = useToast();
  return (url) => {
    if (hasLinkTarget(url)) pendingLink.setState({ url });
    else openURL(url).catch(() => showError(new AppError('chats/LINK_INVALID')));
  };
}
