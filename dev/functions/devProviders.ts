import { getDevServerUrl } from '@/dev/backend/addresses';
import { createGatewaySmsSender } from '@/functions/src/auth/smsSender';
import type { ServerProviders } from '@/functions/src/serverContext';

/** Points the server's adapters at the stand-ins on the dev server. */
export function createDevProviders(): ServerProviders {
  const inbox = createGatewaySmsSender({ url: getDevServerUrl('/inbox'), token: 'dev' });
  return {
    signInCodeSecret: 'dev',
    smsSender: inbox,
    mailSender: { sendMail: ({ to, text }) => inbox.sendSms({ to, text }) },
  };
}
