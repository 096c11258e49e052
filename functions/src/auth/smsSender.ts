import { SECOND_MS } from '@/domain/time';

const GATEWAY_TIMEOUT_MS = 10 * SECOND_MS;

export interface SmsSender {
  /** `to` is in E.164 format. */
  sendSms(sms: { to: string; text: string }): Promise<void>;
}

export function createGatewaySmsSender({ url, token }: { url: string; token: string }): SmsSender {
  return {
    async sendSms(sms) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(sms),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
    },
  };
}
