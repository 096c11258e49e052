import { z } from 'zod';

import { idSchema } from '@/domain/id';
import { localMediaSchema } from '@/domain/media/media';
import { createTextSchema } from '@/domain/text';

export const MIN_NICKNAME_LENGTH = 2;
export const MAX_NICKNAME_LENGTH = 20;

export const profileFormSchema = z.object({
  nickname: createTextSchema(MIN_NICKNAME_LENGTH, MAX_NICKNAME_LENGTH),
});

/** `users/{uid}`. Every signed-in user may read it, so it holds no phone number or e-mail address. */
export const userProfileSchema = z.object({
  id: idSchema,
  publicId: z.string(),
  /** Empty until the user completes Profile setup. */
  nickname: z.string(),
  avatarUrl: z.string().nullable(),
});
export type UserProfile = z.infer<typeof userProfileSchema>;

/** The fields that the owner may write. */
export type ProfileChanges = Partial<Pick<UserProfile, 'nickname' | 'avatarUrl'>>;

/** A picked image, or the URL of an uploaded one. */
export const avatarSourceSchema = z.union([localMediaSchema, z.string()]);
export type AvatarSource = z.infer<typeof avatarSourceSchema>;

/** Returns the first code point of `nickname` in upper case, for an avatar without a photo. */
export function getInitial(nickname: string): string {
  return Array.from(nickname.trim())[0]?.toUpperCase() ?? '';
}
