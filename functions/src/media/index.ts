import { deleteMediaContract, presignUploadContract } from '@/domain/media/contracts';

import { createCallable } from '@/functions/src/core/callable';
import type { FunctionGroup, GetServerContext } from '@/functions/src/serverContext';

import { deleteMedia, presignUpload } from './mediaObjects';

export function createMediaFunctions(getContext: GetServerContext): FunctionGroup {
  return {
    presignUpload: createCallable(getContext, presignUploadContract, presignUpload),
    deleteMedia: createCallable(getContext, deleteMediaContract, deleteMedia),
  };
}
