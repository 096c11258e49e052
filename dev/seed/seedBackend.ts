import { closeAdminContext, createAdminContext } from '@/dev/backend/adminContext';
import type { ServerContext } from '@/functions/src/serverContext';

import { seedChats } from './seedChats';
import { seedCommunity } from './seedCommunity';
import { seedFriends } from './seedFriends';
import { seedSharing } from './seedSharing';
import { seedTracks, seedWorks } from './seedTracks';
import { seedUser } from './seedUsers';
import { SEED_USERS, type SeedUsers } from './testLogins';

/** Seeds `users` and the data that only they can see. */
export async function seedPrivateData(context: ServerContext, users: SeedUsers): Promise<void> {
  await Promise.all(Object.values(users).map((user) => seedUser(context, user)));
  await seedFriends(context, users);
  await seedChats(context, users);
  await seedSharing(context, users);
  await seedTracks(context, users);
}

/** Seeds the running backend. Every step is idempotent. */
export async function seedBackend(): Promise<void> {
  const context = createAdminContext();
  await seedPrivateData(context, SEED_USERS);
  await seedWorks(context, SEED_USERS);
  await seedCommunity(context, SEED_USERS);
  await closeAdminContext(context);
}
