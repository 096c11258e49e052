import { getDevServerUrl } from '@/dev/backend/addresses';
import { createS3ObjectStorage, type ObjectStorage } from '@/functions/src/media/objectStorage';

import { DEV_BUCKET, getDevMediaBaseUrl } from './mediaAddresses';

/** The production adapter, pointed at the dev server's bucket. */
export function createDevObjectStorage(): ObjectStorage {
  return createS3ObjectStorage({
    endpoint: getDevServerUrl(),
    region: 'dev',
    bucket: DEV_BUCKET,
    accessKeyId: 'dev',
    secretAccessKey: 'dev',
    publicBaseUrl: getDevMediaBaseUrl(),
  });
}
