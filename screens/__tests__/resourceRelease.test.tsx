import { act, screen } from '@testing-library/react-native';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { MainTabs } from '@/navigation/MainTabs';
import { createDirectChat, createGroup } from '@/tests/support/chats';
import { storePost } from '@/tests/support/community';
import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { openRoutePreview } from '@/tests/support/routePlanning';
import { adminContext } from '@/tests/support/users';
import { createWork } from '@/tests/support/works';

const APP_SOURCE_PATTERN = new RegExp(`${process.cwd()}/(components|contexts|lib|navigation|screens)/`);

/** These open only as part of a trip. */
const TRIP_ROUTE_NAMES = ['Guidance', 'TrackSave'];

const mockOpenListeners = new Set();

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return {
    ...firestore,
    onSnapshot(...args) {
      const unsubscribe = firestore.onSnapshot(...args);
      mockOpenListeners.add(unsubscribe);
      return () => {
        mockOpenListeners.delete(unsubscribe);
        unsubscribe();
      };
    },
  };
});

/** Returns a live map from each pending timer of the app's own code to the call site that set it. */
function trackPendingTimers() {
  const callSitesByTimer = new Map();
  for (const kind of ['Timeout', 'Interval']) {
    const [setTimer, clearTimer] = [globalThis[`set${kind}`], globalThis[`clear${kind}`]];
    globalThis[`set${kind}`] = (callback, ...args) => {
      const timer = setTimer(
        (...values) => {
          if (kind === 'Timeout') callSitesByTimer.delete(timer);
          callback(...values);
        },
        ...args,
      );
      const callSite = new Error().stack.split('\n')[2];
      if (APP_SOURCE_PATTERN.test(callSite)) callSitesByTimer.set(timer, callSite);
      return timer;
    };
    globalThis[`clear${kind}`] = (timer) => {
      callSitesByTimer.delete(timer);
      clearTimer(timer);
    };
  }
  return callSitesByTimer;
}

/** Returns one object with the parameters of every screen. */
async function createScreenParams(phone, user, friend) {
  return {
    postId: (await storePost(adminContext, friend.id)).id,
    userId: friend.id,
    chatId: await createGroup([user, friend]),
    trackId: await createWork(user),
    destination: { ...(await phone.gps.getPosition()), name: 'Stadium' },
  };
}

async function visitTripScreens(phone, app) {
  await openRoutePreview(app, 'Botanic Garden');
  await app.pressControl('Start');
  await app.findByLabelText('Recording your track');
  await phone.movement.skipAhead();
  await app.pressControl('Done');
  await app.pressControl('Discard');
  await app.pressControl('Discard recording');
}

async function visitOtherScreens(app, params) {
  for (const tabName of [/^Tracks/, /^Chats/, /^Community/, /^Me/]) await app.pressControl(tabName, 'tab');
  const { navigation } = app.UNSAFE_getByType(MainTabs).props;
  for (const routeName of navigation
    .getState()
    .routeNames.filter((name) => !['Tabs', ...TRIP_ROUTE_NAMES].includes(name))) {
    await act(async () => navigation.navigate(routeName, params));
    await waitUntil(() => app.queryAllByRole('progressbar', { name: 'Loading' }).length === 0);
    await act(async () => navigation.popTo('Tabs'));
  }
}

test('no screen leaves a listener, timer or location subscription behind', async () => {
  const pendingTimers = trackPendingTimers();
  const { theo, mara } = await createDirectChat();
  const phone = await startPhone(theo);
  const [app] = renderApps(phone);
  await visitTripScreens(phone, app);
  await visitOtherScreens(app, await createScreenParams(phone, theo, mara));

  await waitUntil(() => expect(phone.gps.store.getState().level).toBeNull());
  screen.unmount();
  await phone.runtime.stop();

  expect(phone.reportedErrors).toEqual([]);
  expect(mockOpenListeners.size).toBe(0);
  await waitUntil(() => expect([...pendingTimers.values()]).toEqual([]), 2000);
});
