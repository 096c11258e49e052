import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '@/dev/backend/addresses';
import { registerCleanup } from '@/tests/support/cleanup';
import { SMTPServer } from 'smtp-server';

import { createSmtpMailSender } from '../mailSender';

const MAIL = { to: 'mara@example.com', subject: 'Your code', text: '481516 is your code.' };

async function startSmtpServer(handlers = {}) {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      mails.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      callback();
    },
    ...handlers,
  });
  const socketServer = server.listen(0, LOOPBACK_HOST);
  await once(socketServer, 'listening');
  registerCleanup(() => new Promise((resolve) => server.close(resolve)));

  const url = `smtp://${LOOPBACK_HOST}:${socketServer.address().port}`;
  return { mails, sender: createSmtpMailSender({ url, from: 'Flockway <sign-in@example.com>' }) };
}

test('delivers the mail to the SMTP server', async () => {
  const { mails, sender } = await startSmtpServer();

  await sender.sendMail(MAIL);

  expect(mails).toEqual([
    { from: 'sign-in@example.com', to: [MAIL.to], source: expect.stringContaining(MAIL.text) },
  ]);
});

test('rejects when the server refuses the recipient', async () => {
  const { sender } = await startSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('Unknown recipient')),
  });

  await expect(sender.sendMail(MAIL)).rejects.toMatchObject({ code: 'EENVELOPE' });
});
