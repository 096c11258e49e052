import { getDevServerUrl } from '@/dev/backend/addresses';
import { createDevObjectStorage } from '@/dev/media/devObjectStorage';
import { createGatewaySmsSender } from '@/functions/src/auth/smsSender';
import { createGorushGateway } from '@/functions/src/push/pushGateway';
import { createRoutingProviders } from '@/functions/src/routing/routingProviders';
import type { ServerProviders } from '@/functions/src/serverContext';

/** Points the server's adapters at the stand-ins on the dev server. */
export function createDevProviders(): ServerProviders {
  const inbox = createGatewaySmsSender({ url: getDevServerUrl('/inbox'), token: 'dev' });
  return {
    signInCodeSecret: 'dev',
    smsSender: inbox,
    mailSender: { sendMail: ({ to, text }) => inbox.sendSms({ to, text }) },
    pushGateway: createGorushGateway({
      url: getDevServerUrl('/push'),
      token: 'dev',
      iosBundleId: 'app.flockway',
    }),
    objectStorage: createDevObjectStorage(),
    ...createRoutingProviders({
      mapboxUrl: getDevServerUrl('/region/mapbox'),
      mapboxToken: 'dev',
      valhallaUrl: getDevServerUrl('/region/valhalla'),
      motisUrl: getDevServerUrl('/region/motis'),
    }),
  };
}
