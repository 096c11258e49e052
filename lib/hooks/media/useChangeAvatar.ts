import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSessionServices, useUserSession } from '@/contexts/RuntimeContext';
import type { LocalMedia } from '@/domain/media/media';

interface AvatarChange {
  /** Null removes the photo. */
  image: LocalMedia | null;
  /** Saved in the same write, because the rules refuse a profile without a nickname. */
  nickname?: string;
}

/** Uploads the image, saves the profile and then deletes the previous photo. A failed change can be repeated. */
export function useChangeAvatar(): UseMutationResult<void, Error, AvatarChange> {
  const { ownProfile, uploads } = useSessionServices();

  return useMutation({
    async mutationFn({ image, ...changes }) {
      const previousUrl = ownProfile.store.getState().profile?.avatarUrl;
      const avatarUrl = image && (await uploads.waitForUpload(image)).url;
      await ownProfile.updateProfile({ ...changes, avatarUrl });
      if (image) await uploads.releaseUpload(image.id);
      if (previousUrl && previousUrl !== avatarUrl) await uploads.discardUrl(previousUrl);
    },
  });
}

/** Returns a function that drops the image of a failed change that will not be repeated. */
export function useCancelAvatarChange(): (image: LocalMedia) => void {
  const { context, services } = useUserSession();
  const { uploads } = services;

  return (image) => {
    // The SDK still applies a profile write that timed out, so a completed upload must stay in the store.
    const cleanup = uploads.getMediaRef(image.id)
      ? uploads.releaseUpload(image.id)
      : uploads.discardAttachment(image);
    cleanup.catch(context.errorReporter.reportError);
  };
}
