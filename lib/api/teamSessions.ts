import { doc } from 'firebase/firestore';

import { hasErrorCode } from '@/domain/errors';
import {
  changeTeamDestinationContract,
  joinTeamContract,
  leaveTeamContract,
  type RegroupRequest,
  setRegroupStopContract,
  startTeamContract,
  type StartTeamRequest,
  type TeamRouteRequest,
  updateTeamViaPointsContract,
} from '@/domain/team/contracts';
import { type TeamSession, teamSessionSchema } from '@/domain/team/teamSession';
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
import { callFunction } from './callFunction';
import { type Observer, subscribeToDocument } from './listeners';

export function subscribeToTeamSession(
  backend: Backend,
  teamSessionId: string,
  observer: Observer<TeamSession | null>,
): Unsubscribe {
  const reference = doc(backend.firestore, 'teamSessions', teamSessionId);
  return subscribeToDocument(reference, teamSessionSchema, observer);
}

export function startTeam(backend: Backend, request: StartTeamRequest): Promise<TeamSession> {
  return callFunction(backend, startTeamContract, request);
}

export function joinTeam(backend: Backend, teamSessionId: string): Promise<TeamSession> {
  return callFunction(backend, joinTeamContract, { teamSessionId });
}

/** Also resolves if the user is no longer a member, as after a lost response or a removal. */
export async function leaveTeam(backend: Backend, teamSessionId: string): Promise<void> {
  try {
    await callFunction(backend, leaveTeamContract, { teamSessionId });
  } catch (error) {
    if (!hasErrorCode(error, 'team/NOT_MEMBER')) throw error;
  }
}

export async function updateTeamViaPoints(backend: Backend, request: TeamRouteRequest): Promise<void> {
  await callFunction(backend, updateTeamViaPointsContract, request);
}

export async function changeTeamDestination(backend: Backend, request: TeamRouteRequest): Promise<void> {
  await callFunction(backend, changeTeamDestinationContract, request);
}

export async function setRegroupStop(backend: Backend, request: RegroupRequest): Promise<void> {
  await callFunction(backend, setRegroupStopContract, request);
}
