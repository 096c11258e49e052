import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { LocalMedia } from '@/domain/media/media';
import { type AvatarSource, profileFormSchema } from '@/domain/users/userProfile';

import { useOwnProfile } from './useOwnProfile';

interface ProfileForm {
  control: Control<{ nickname: string }>;
  nickname: string;
  avatar: AvatarSource | null;
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
  error: Error | null;
  /** Null removes the avatar. */
  changeAvatar: (image: LocalMedia | null) => void;
  submitForm: () => void;
}

/** The state of Profile setup and Edit profile. Nothing is uploaded or written before `submitForm`. */
export function useProfileForm(): ProfileForm {
  const { profileEditor } = useSessionServices();
  const { profile } = useOwnProfile();
  const { showError } = useToast();
  const [image, setImage] = useState<LocalMedia | null>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { nickname: profile?.nickname ?? '' },
  });
  const nickname = useWatch({ control, name: 'nickname' });
  const save = useMutation({
    mutationFn: (values: { nickname: string }) => profileEditor.saveProfile({ ...values, image }),
  });

  useEffect(() => () => void profileEditor.discardUnusedAvatars(), [profileEditor]);

  function changeAvatar(nextImage: LocalMedia | null): void {
    if (nextImage) profileEditor.addCandidate(nextImage).catch(showError);
    setImage(nextImage);
  }

  function submitForm(): void {
    if (!save.isPending) void handleSubmit((values) => save.mutate(values))();
  }

  return {
    control,
    nickname,
    avatar: image === undefined ? (profile?.avatarUrl ?? null) : image,
    isDirty: formState.isDirty || image !== undefined,
    isSaving: save.isPending,
    isSaved: save.isSuccess,
    error: save.error,
    changeAvatar,
    submitForm,
  };
}
