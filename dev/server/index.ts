import { join } from 'node:path';

import cors from 'cors';
import express from 'express';

import { getBackendHost, getDevServerUrl, getPort } from '@/dev/backend/addresses';
import { PROJECT_DIRECTORY } from '@/dev/backend/paths';
import { createBaseMapRouter } from '@/dev/map/baseMap/baseMapRouter';
import { createMediaRouter } from '@/dev/media/mediaRouter';
import { createPushRouter } from '@/dev/push/pushRouter';
import { createRegionRouter } from '@/dev/region/regionRouter';

import { createInboxRouter } from './inboxRouter';

/** Serves the stand-ins for the outside services that production reaches over HTTP. */
async function startDevServer(): Promise<void> {
  const app = express();
  app.use(cors());
  app.get('/health', (_request, response) => void response.sendStatus(200));
  app.use('/inbox', createInboxRouter());
  app.use('/push', createPushRouter());
  app.use('/media', createMediaRouter());
  app.use('/region', await createRegionRouter());
  app.use('/base-map', createBaseMapRouter());
  app.use('/fonts', express.static(join(PROJECT_DIRECTORY, 'node_modules/@fontsource-variable')));
  // A simulated phone that is offline sends its function calls here.
  app.use('/:projectId/us-central1', (request) => void request.socket.destroy());

  app.listen(getPort('devServer'), getBackendHost(), (error) => {
    if (error) throw error;
    console.log(`Dev server is listening at ${getDevServerUrl()}`);
  });
}

void startDevServer();
