import { claimGuideRequestContract, markGuideRequestStartedContract } from '@/domain/sharing/contracts';
import { guideRequestSchema } from '@/domain/sharing/guideRequest';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { createCallable } from '@/functions/src/core/callable';
import { parseDocument } from '@/functions/src/core/documents';
import type { FunctionGroup, GetServerContext } from '@/functions/src/serverContext';

import { claimGuideRequest, markGuideRequestStarted, notifyGuideRecipient } from './guideRequests';

export function createSharingFunctions(getContext: GetServerContext): FunctionGroup {
  return {
    // Navigation has 2 s to start, which a cold start would exceed.
    claimGuideRequest: createCallable(getContext, claimGuideRequestContract, claimGuideRequest, {
      minInstances: 1,
    }),
    markGuideRequestStarted: createCallable(
      getContext,
      markGuideRequestStartedContract,
      markGuideRequestStarted,
    ),
    notifyGuideRecipient: onDocumentCreated('guideRequests/{requestId}', async ({ data }) => {
      const request = data && parseDocument(data, guideRequestSchema);
      if (request) await notifyGuideRecipient(getContext(), request);
    }),
  };
}
