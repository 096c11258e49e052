import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createAccountFunctions } from './account';
import { createAuthFunctions } from './auth';
import { createChatsFunctions } from './chats';
import { createCommunityFunctions } from './community';
import { createFriendsFunctions } from './friends';
import { createMaintenanceFunctions } from './maintenance';
import { createMediaFunctions } from './media';
import { createModerationFunctions } from './moderation';
import { createPushFunctions } from './push';
import { createRadarFunctions } from './radar';
import { createRoutingFunctions } from './routing';
import type { FunctionGroup, ServerContext, ServerProviders } from './serverContext';
import { createSharingFunctions } from './sharing';
import { createTeamFunctions } from './team';
import { createTracksFunctions } from './tracks';

/**
 * Defines every Cloud Function. `createProviders` runs on the first invocation, because parameters and
 * secrets have no value while the Firebase CLI loads this module to discover the functions.
 */
export function createFunctions(createProviders: () => ServerProviders): FunctionGroup {
  const app = initializeApp();
  let context: ServerContext | undefined;

  function getContext(): ServerContext {
    context ??= {
      ...createProviders(),
      auth: getAuth(app),
      firestore: getFirestore(app),
      getNowMs: Date.now,
    };
    return context;
  }

  return {
    ...createAccountFunctions(getContext),
    ...createAuthFunctions(getContext),
    ...createChatsFunctions(getContext),
    ...createCommunityFunctions(getContext),
    ...createFriendsFunctions(getContext),
    ...createMaintenanceFunctions(getContext),
    ...createMediaFunctions(getContext),
    ...createModerationFunctions(getContext),
    ...createPushFunctions(getContext),
    ...createRadarFunctions(getContext),
    ...createRoutingFunctions(getContext),
    ...createSharingFunctions(getContext),
    ...createTeamFunctions(getContext),
    ...createTracksFunctions(getContext),
  };
}
