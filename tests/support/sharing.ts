import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { getDirectChatId } from '@/domain/chats/chat';

import { createFriendship } from './friends';
import { startPhone } from './phones';
import { planDrive } from './team';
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

/**
 * Resolves once the server has the share. With a current fix, the position is written before the share.
 * Otherwise its creation can coincide with the viewer's first snapshot, which the emulator then stamps with
 * a later time than the write that it lacks, so that the SDK discards the position as outdated.
 */
export async function shareLocation(phone: SimulatedPhone, viewer: { id: string }) {
  await phone.session.location.getCurrentFix();
  await phone.session.sharing.startSharing([viewer.id], 'oneHour');
  await waitUntil(() => !getViewerStatuses(phone).includes('starting'));
}

/** As `startFriendPhones`, and Theo shares with Mara for an hour. */
export async function startSharingPhones() {
  const friends = await startFriendPhones();
  await shareLocation(friends.theoPhone, friends.mara);
  return friends;
}

export async function startDriveTo(phone: SimulatedPhone, placeName: string) {
  phone.session.guidance.startTrip(await planDrive(phone, placeName));
}
