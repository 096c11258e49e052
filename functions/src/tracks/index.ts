import { deleteTrackContract, publishTrackContract, unpublishTrackContract } from '@/domain/tracks/contracts';

import { createCallable } from '@/functions/src/core/callable';
import type { FunctionGroup, GetServerContext } from '@/functions/src/serverContext';

import { deleteTrack } from './deleteTrack';
import { publishTrack } from './publishTrack';
import { unpublishTrack } from './unpublishTrack';

export function createTracksFunctions(getContext: GetServerContext): FunctionGroup {
  return {
    publishTrack: createCallable(getContext, publishTrackContract, publishTrack),
    unpublishTrack: createCallable(getContext, unpublishTrackContract, unpublishTrack),
    deleteTrack: createCallable(getContext, deleteTrackContract, deleteTrack),
  };
}
