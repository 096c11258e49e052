import { createStore } from 'zustand/vanilla';

import { createFixAt } from '@/tests/support/guidance';

import { forwardFixesToSession } from '../forwardFixes';

const fixes = [createFixAt(0)];

/** Runs the location task in a process whose session is still loading. */
function launchInBackground() {
  const provider = { setFixHandler: jest.fn(), stopUpdates: jest.fn() };
  const runtimeStore = createStore(() => ({ status: 'loading', session: null }));
  forwardFixesToSession(provider, runtimeStore);
  return { provider, runtimeStore, task: provider.setFixHandler.mock.lastCall[0](fixes) };
}

test('fixes that arrive while the session is loading reach it once it has started', async () => {
  const { runtimeStore, task } = launchInBackground();
  const handleFixes = jest.fn();

  runtimeStore.setState({ status: 'signedIn', session: { services: { location: { handleFixes } } } });
  await task;

  expect(handleFixes).toHaveBeenCalledWith(fixes);
});

test('updates stop if nobody is signed in', async () => {
  const { provider, runtimeStore, task } = launchInBackground();

  runtimeStore.setState({ status: 'signedOut' });
  await task;

  expect(provider.stopUpdates).toHaveBeenCalled();
});
