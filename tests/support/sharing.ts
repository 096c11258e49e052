import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { getDirectChatId } from '@/domain/chats/chat';
import { IDLE_POSITION_INTERVAL_MS } from '@/domain/positions/livePosition';
import { createDirectPlan } from '@/domain/routing/routePlan';
import { SECOND_MS } from '@/domain/time';

import { createFriendship } from './friends';
import { startPhone } from './phones';
import { findRegionPlace } from './routePlanning';
import { createUser } from './users';

/** Starts a phone each for two friends who share nothing yet. */
export async function startFriendPhones() {
  const [theo, mara] = await Promise.all([createUser('Theo'), createUser('Mara')]);
  await createFriendship(theo, mara);
  const [theoPhone, maraPhone] = await Promise.all([startPhone(theo), startPhone(mara)]);
  return { theo, mara, theoPhone, maraPhone, chatId: getDirectChatId(theo.id, mara.id) };
}

export function getViewerStatuses(phone: SimulatedPhone) {
  return phone.session.sharing.store.getState().viewers.map(({ status }) => status);
}

/** Resolves once the server has the share. */
export async function shareLocation(phone: SimulatedPhone, viewer: { id: string }) {
  await phone.session.sharing.startSharing([viewer.id], 'oneHour');
  await waitUntil(() => !getViewerStatuses(phone).includes('starting'));
}

/**
 * Waits for `check` while the sharer keeps publishing, as a real phone does. A listener that is attached
 * to the emulator during a write can miss that write.
 */
export function waitWhilePublishing(sharerPhone: SimulatedPhone, check: () => unknown) {
  return waitUntil(async () => {
    await sharerPhone.gps.remainStationary(IDLE_POSITION_INTERVAL_MS / SECOND_MS);
    await waitUntil(check, SECOND_MS);
  });
}

export async function startDriveTo({ session }: SimulatedPhone, placeName: string) {
  const plannedTrip = await session.guidance.planRoute(
    createDirectPlan(await findRegionPlace(placeName), 'drive'),
  );
  session.guidance.startTrip({ ...plannedTrip, isRecording: false });
}
