import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { createDirectPlan } from '@/domain/routing/routePlan';

import { createGroup } from './chats';
import { startPhone } from './phones';
import { findRegionPlace } from './routePlanning';
import { adminContext, createUser } from './users';

/** Creates a group with a signed-in phone for each nickname. */
export async function createGroupPhones(nicknames = ['Theo', 'Mara']) {
  const users = await Promise.all(nicknames.map((nickname) => createUser(nickname)));
  const chatId = await createGroup(users);
  const phones = await Promise.all(users.map((user) => startPhone(user)));
  return { users, chatId, phones };
}

/** Returns the options for a drive from where `phone` is. */
export async function planDrive(phone: SimulatedPhone, placeName = 'Alder Lighthouse') {
  const place = await findRegionPlace(placeName);
  return {
    ...(await phone.session.guidance.planRoute(createDirectPlan(place, 'drive'))),
    isRecording: false,
  };
}

export function waitForInvitation(phone: SimulatedPhone) {
  return waitUntil(() => phone.session.teamDirectory.store.getState().sessions[0] ?? false);
}

export async function joinTeamTrip(phone: SimulatedPhone) {
  await phone.session.team.joinTeam(await waitForInvitation(phone), { isRecording: false });
}

/** As `createGroupPhones`, on a drive that the first phone leads and the others have joined. */
export async function startTeamTrip(nicknames?: string[]) {
  const group = await createGroupPhones(nicknames);
  const [leader, ...members] = group.phones;
  await leader.session.team.startTeam(group.chatId, await planDrive(leader));
  for (const member of members) await joinTeamTrip(member);
  for (const phone of group.phones) {
    await waitUntil(() => getTeamState(phone).roster.filter(({ gap }) => gap).length === group.phones.length);
  }
  return { ...group, teamSessionId: getTeamState(leader).session.id };
}

export function getTeamState(phone: SimulatedPhone) {
  return phone.session.team.store.getState();
}

/** Returns `user` as `phone` sees them. */
export function findTeamMember(phone: SimulatedPhone, user: { id: string }) {
  return getTeamState(phone).roster.find(({ userId }) => userId === user.id);
}

/** Returns the document as the server has it, or null. */
export async function readStoredDocument(path: string) {
  return (await adminContext.firestore.doc(path).get()).data() ?? null;
}

export function waitForMemberIds(phone: SimulatedPhone, users: { id: string }[]) {
  return waitUntil(() => expect(getTeamState(phone).session.memberIds).toEqual(users.map(({ id }) => id)));
}

/** Publishes only the arrival: the positions of a whole drive take a minute on a loaded machine. */
export async function skipToDestination(phone: SimulatedPhone) {
  phone.deviceStatus.setState({ isOnline: false });
  await phone.movement.skipAhead();
  phone.deviceStatus.setState({ isOnline: true });
  await phone.gps.remainStationary(1);
}
