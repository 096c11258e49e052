import { fireEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import type { Post } from '@/domain/community/post';
import { formatLink } from '@/domain/links/appLink';

import { registerCleanup } from './cleanup';
import { storePost } from './community';
import { startPhone } from './phones';
import { type AppDriver, renderApps } from './renderApps';
import { adminContext } from './users';

/** Stores a post under Cars until the test ends, so that the shared feed stays within one page. */
export async function createPost(author: { id: string }, overrides: Partial<Post> = {}) {
  const post = await storePost(adminContext, author.id, overrides);
  registerCleanup(() => adminContext.firestore.doc(post.path).delete());
  return post;
}

export async function openFeed(app: AppDriver, tabName: string) {
  await app.pressControl('Community', 'tab');
  await app.pressControl(tabName, 'tab');
}

export async function renderFeed(phone: SimulatedPhone, tabName = 'Cars') {
  const [app] = renderApps(phone);
  await openFeed(app, tabName);
  return app;
}

export async function renderItem(phone: SimulatedPhone, { title }: { title: string }, tabName = 'Cars') {
  const app = await renderFeed(phone, tabName);
  await app.pressControl(title);
  await app.findByRole('heading', { name: title });
  return app;
}

export async function openPostLink(user: { id: string }, post: { id: string }) {
  const phone = await startPhone(user);
  const [app] = renderApps(phone);
  phone.openLink(formatLink({ kind: 'post', postId: post.id }));
  return app;
}

/** Triggers pull to refresh on the list that was mounted last. */
export function refreshFeed(app: AppDriver) {
  fireEvent(app.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
}

export function waitForRemoval(app: AppDriver, text: string) {
  return waitFor(() => expect(app.queryAllByText(text).length).toBe(0));
}
