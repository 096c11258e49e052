import { getUserKeyPrefix } from '@/domain/media/mediaUrl';

import type { ServerContext } from '@/functions/src/serverContext';

/** Deletes every object that the user uploaded, including those that no document refers to. */
export async function deleteUserMediaData({ objectStorage }: ServerContext, userId: string): Promise<void> {
  for (;;) {
    const keys = await objectStorage.listKeys(getUserKeyPrefix(userId));
    if (keys.length === 0) return;
    await Promise.all(keys.map((key) => objectStorage.deleteObject(key)));
  }
}
