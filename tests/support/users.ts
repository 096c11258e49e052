import { closeAdminContext, createAdminContext } from '@/dev/backend/adminContext';
import { seedUser } from '@/dev/seed/seedUsers';
import { defineSeedUser } from '@/dev/seed/testLogins';

/** Admin access to the project that simulated phones use. Test files share it, so ids must be unique. */
export const adminContext = createAdminContext();

afterAll(() => closeAdminContext(adminContext));

export async function createUser(nickname: string, context = adminContext) {
  const user = defineSeedUser(nickname, crypto.randomUUID());
  await seedUser(context, user);
  return user;
}
