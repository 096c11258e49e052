import { collection, query, where } from 'firebase/firestore';

import type { RequestOf } from '@/domain/callable';
import type { Coordinate } from '@/domain/geo/coordinate';
import {
  answerGroupInviteContract,
  createRadarGroupContract,
  leaveRadarContract,
  type NearbyUser,
  scanRadarContract,
} from '@/domain/radar/contracts';
import { type GroupInvite, groupInviteSchema } from '@/domain/radar/groupInvite';
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
import { callFunction } from './callFunction';
import { type Observer, subscribeToQuery } from './listeners';

export async function scanRadar(
  backend: Backend,
  sessionId: string,
  { lat, lon }: Coordinate,
): Promise<NearbyUser[]> {
  const { nearbyUsers } = await callFunction(backend, scanRadarContract, {
    sessionId,
    position: { lat, lon },
  });
  return nearbyUsers;
}

export async function leaveRadar(backend: Backend, sessionId: string): Promise<void> {
  await callFunction(backend, leaveRadarContract, { sessionId });
}

export async function createRadarGroup(
  backend: Backend,
  request: RequestOf<typeof createRadarGroupContract>,
): Promise<void> {
  await callFunction(backend, createRadarGroupContract, request);
}

export async function answerGroupInvite(
  backend: Backend,
  chatId: string,
  isAccepted: boolean,
): Promise<void> {
  await callFunction(backend, answerGroupInviteContract, { chatId, isAccepted });
}

export function subscribeToGroupInvites(
  backend: Backend,
  inviteeId: string,
  observer: Observer<GroupInvite[]>,
): Unsubscribe {
  const invites = collection(backend.firestore, 'groupInvites');
  return subscribeToQuery(query(invites, where('inviteeId', '==', inviteeId)), groupInviteSchema, observer);
}
