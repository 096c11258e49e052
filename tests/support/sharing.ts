import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { getDirectChatId } from '@/domain/chats/chat';
import { createDirectPlan } from '@/domain/routing/routePlan';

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

export async function startDriveTo({ session }: SimulatedPhone, placeName: string) {
  const plannedTrip = await session.guidance.planRoute(
    createDirectPlan(await findRegionPlace(placeName), 'drive'),
  );
  session.guidance.startTrip({ ...plannedTrip, isRecording: false });
}
