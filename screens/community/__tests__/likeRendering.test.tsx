import { fireEvent, waitFor } from '@testing-library/react-native';

import { useReactions } from '@/lib/hooks/community/useReactions';
import { createPost, renderFeed } from '@/tests/support/communityScreens';
import { startPhone } from '@/tests/support/phones';
import { createUser } from '@/tests/support/users';

// Every render of a card calls this hook, so its calls count the renders.
jest.mock('@/lib/hooks/community/useReactions', () => ({
  useReactions: jest.fn(jest.requireActual('@/lib/hooks/community/useReactions').useReactions),
}));

test('a like re-renders one card', async () => {
  const user = await createUser('Theo');
  const otherPosts = [await createPost(user), await createPost(user)];
  const likedPost = await createPost(user, { likeCount: 41 });
  const app = await renderFeed(await startPhone(user));
  for (const { title } of otherPosts) await app.findByText(title);
  const likeButton = app.getByLabelText('Like, 41 likes');
  useReactions.mockClear();

  fireEvent.press(likeButton);
  await waitFor(() => expect(likeButton).toBeChecked());

  const renderedIds = new Set(useReactions.mock.calls.map(([item]) => item.id));
  expect([...renderedIds]).toEqual([likedPost.id]);
});
