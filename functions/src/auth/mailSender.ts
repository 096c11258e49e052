import { SECOND_MS } from '@/domain/time';
import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export interface MailSender {
  sendMail(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export function createSmtpMailSender({ url, from }: { url: string; from: string }): MailSender {
  // Given a URL, nodemailer reads its other options from the query string.
  const transportUrl = new URL(url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    transportUrl.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(transportUrl.href);

  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
