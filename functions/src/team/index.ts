import {
  changeTeamDestinationContract,
  joinTeamContract,
  leaveTeamContract,
  setRegroupStopContract,
  startTeamContract,
  updateTeamViaPointsContract,
} from '@/domain/team/contracts';

import { createCallable } from '@/functions/src/core/callable';
import type { FunctionGroup, GetServerContext } from '@/functions/src/serverContext';

import { joinTeam } from './joinTeam';
import { changeTeamDestination, setRegroupStop, updateTeamViaPoints } from './leaderActions';
import { leaveTeam } from './removeTeamMember';
import { startTeam } from './startTeam';

export function createTeamFunctions(getContext: GetServerContext): FunctionGroup {
  return {
    startTeam: createCallable(getContext, startTeamContract, startTeam),
    joinTeam: createCallable(getContext, joinTeamContract, joinTeam),
    leaveTeam: createCallable(getContext, leaveTeamContract, leaveTeam),
    updateTeamViaPoints: createCallable(getContext, updateTeamViaPointsContract, updateTeamViaPoints),
    changeTeamDestination: createCallable(getContext, changeTeamDestinationContract, changeTeamDestination),
    setRegroupStop: createCallable(getContext, setRegroupStopContract, setRegroupStop),
  };
}
