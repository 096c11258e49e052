import { createFunctions } from '@/functions/src/createFunctions';

import { createDevProviders } from './devProviders';

export = createFunctions(createDevProviders);
