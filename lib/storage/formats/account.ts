import { z } from 'zod';

import { type Settings, settingsSchema } from '@/domain/settings';
import {
  type AvatarSource,
  avatarSourceSchema,
  type UserProfile,
  userProfileSchema,
} from '@/domain/users/userProfile';
import type { FileFormat } from '@/lib/storage/JsonFile';

export const settingsFormat: FileFormat<Settings> = { name: 'settings', version: 1, schema: settingsSchema };

export const ownProfileFormat: FileFormat<UserProfile> = {
  name: 'ownProfile',
  version: 1,
  schema: userProfileSchema,
};

export const avatarCandidatesFormat: FileFormat<AvatarSource[]> = {
  name: 'avatarCandidates',
  version: 1,
  schema: z.array(avatarSourceSchema),
};

export const profileCacheFormat: FileFormat<UserProfile[]> = {
  name: 'profileCache',
  version: 1,
  schema: z.array(userProfileSchema),
};
