import type { BrowserContext } from '@playwright/test';

import { ListenChannel } from '@/tests/support/ListenChannel';

/** Returns a live list of the listen channels that the pages of `context` open. */
export function trackListenChannels(context: BrowserContext) {
  const channels: ListenChannel[] = [];

  context.on('request', (request) => {
    const url = new URL(request.url());
    if (!ListenChannel.carriesMessages(request.method(), url)) return;

    let channel = channels.find(({ sessionId }) => sessionId && sessionId === url.searchParams.get('SID'));
    if (!channel) {
      channel = new ListenChannel(url);
      channels.push(channel);
      // A page that unloads during the handshake has no response.
      request
        .response()
        .then(async (response) => channel.recordHandshake(await response.text()))
        .catch(() => {});
    }
    channel.recordMessages(request.postData());
  });
  return channels;
}
