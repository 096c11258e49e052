import { subscribe } from 'node:diagnostics_channel';
import { ServerResponse } from 'node:http';

import { z } from 'zod';

import { createFunctions } from '@/functions/src/createFunctions';

import { createDevProviders } from './devProviders';

const requestStartSchema = z.object({ response: z.instanceof(ServerResponse) });

// The emulator names the next function by IPC, then sends its request. On a reused connection the request
// can be read first, and the previous function receives it. A new connection is read after the IPC message.
subscribe('http.server.request.start', (message) => {
  requestStartSchema.parse(message).response.setHeader('Connection', 'close');
});

export = createFunctions(createDevProviders);
