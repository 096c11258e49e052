import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '@/dev/backend/addresses';

import { registerCleanup } from './cleanup';

/** Starts a loopback server for the current test that records each request and answers with `respond`. */
export async function startHttpServer(respond: (response: ServerResponse, request) => void) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const request = {
      method: incoming.method,
      url: incoming.url,
      headers: incoming.headers,
      body: await text(incoming),
    };
    requests.push(request);
    respond(response, request);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  return { url: `http://${LOOPBACK_HOST}:${server.address().port}`, requests };
}
