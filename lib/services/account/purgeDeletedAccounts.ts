import { isAccountDeleted } from '@/lib/api/account';
import type { AppServices } from '@/lib/platform/appServices';
import { UserStorage } from '@/lib/storage/UserStorage';

/**
 * Deletes the directory of each stored user whose account the server reports as deleted. The Auth SDK signs out
 * of a deleted, a disabled and a revoked account identically, and the last two can have unsynced files.
 */
export async function purgeDeletedAccounts(services: AppServices): Promise<void> {
  for (const userId of await UserStorage.listUserIds(services)) {
    if (await isAccountDeleted(services.backend, userId)) {
      await new UserStorage(services, userId).deleteAllFiles();
    }
  }
}
