import { test as baseTest, type Page } from '@playwright/test';

import { closeAdminContext, createAdminContext } from '@/dev/backend/adminContext';
import { seedPrivateData } from '@/dev/seed/seedBackend';
import { defineSeedUsers, type SeedUsers } from '@/dev/seed/testLogins';
import type { ServerContext } from '@/functions/src/serverContext';

import { trackListenChannels } from './listenChannels';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

interface Fixtures {
  adminContext: ServerContext;
  /** This test's own copy of the seeded users, with their friendships, chats and tracks. */
  users: SeedUsers;
  /** Opens one phone, signed in as `user` unless it is null. `window.phone` is its SimulatedPhone. */
  openPhone: (user: { id: string } | null) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  async context({ context }, provide) {
    // Saving a source file must not reload a page in the middle of a test.
    await context.routeWebSocket(/\/(hot|message)/, () => {});
    const listenChannels = trackListenChannels(context);
    await provide(context);
    await context.setOffline(true);
    await Promise.all(listenChannels.map((channel) => channel.removeTargets()));
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async adminContext({}, provide) {
    const adminContext = createAdminContext();
    await provide(adminContext);
    await closeAdminContext(adminContext);
  },

  async users({ adminContext }, provide) {
    const users = defineSeedUsers(`-${crypto.randomUUID().slice(0, 8)}`);
    await seedPrivateData(adminContext, users);
    await provide(users);
  },

  async openPhone({ context }, provide) {
    const uncaughtErrors = [];
    await provide(async (user) => {
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
      await page.setViewportSize(PHONE_VIEWPORT);
      await page.goto('/?phone=test');
      if (user) {
        await page.evaluate((userId) => window.phone.signIn(userId), user.id);
        // The result must not depend on the time of day.
        await page.evaluate(() => window.phone.session.settings.updateSettings({ isNightMapEnabled: false }));
      }
      return page;
    });
    baseTest.expect(uncaughtErrors).toEqual([]);
  },
});
