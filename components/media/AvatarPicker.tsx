import type { ReactElement } from 'react';

import { useToast } from '@/contexts/ToastContext';
import type { LocalMedia } from '@/domain/media/media';
import { useOwnProfile } from '@/lib/hooks/account/useOwnProfile';
import { useCancelAvatarChange, useChangeAvatar } from '@/lib/hooks/media/useChangeAvatar';

import { AvatarField } from './AvatarField';

/** An AvatarField that saves each change to the profile at once. */
export function AvatarPicker({ nickname, size }: { nickname: string; size?: number }): ReactElement {
  const { showError } = useToast();
  const { profile } = useOwnProfile();
  const change = useChangeAvatar();
  const cancelChange = useCancelAvatarChange();

  function saveAvatar(image: LocalMedia | null): void {
    change.mutateAsync({ image }).catch((error: unknown) => {
      showError(error);
      if (image) cancelChange(image);
    });
  }

  return (
    <AvatarField
      nickname={nickname}
      size={size}
      photo={change.isPending ? change.variables.image : (profile?.avatarUrl ?? null)}
      isBusy={change.isPending}
      onChange={saveAvatar}
    />
  );
}
