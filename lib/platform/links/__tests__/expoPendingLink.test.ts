import { addEventListener, getLinkingURL } from 'expo-linking';

import { createExpoPendingLink } from '../expoPendingLink';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getLinkingURL: jest.fn(() => null) }));

test('the URL that launched the app is pending', () => {
  getLinkingURL.mockReturnValueOnce('flockway://post?id=launch');

  expect(createExpoPendingLink().getState().url).toBe('flockway://post?id=launch');
});

test('a URL that arrives while the app runs becomes pending', () => {
  const pendingLink = createExpoPendingLink();
  const [, listener] = addEventListener.mock.lastCall;

  listener({ url: 'flockway://post?id=later' });

  expect(pendingLink.getState().url).toBe('flockway://post?id=later');
});
