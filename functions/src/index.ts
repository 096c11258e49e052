import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createSmtpMailSender } from './auth/mailSender';
import { createGatewaySmsSender } from './auth/smsSender';
import { createFunctions } from './createFunctions';

const mailFrom = defineString('MAIL_FROM');
const smsGatewayUrl = defineString('SMS_GATEWAY_URL');

const secrets = {
  signInCodeSecret: defineSecret('SIGN_IN_CODE_SECRET'),
  smtpUrl: defineSecret('SMTP_URL'),
  smsGatewayToken: defineSecret('SMS_GATEWAY_TOKEN'),
};

setGlobalOptions({ secrets: Object.values(secrets) });

export = createFunctions(() => ({
  signInCodeSecret: secrets.signInCodeSecret.value(),
  mailSender: createSmtpMailSender({ url: secrets.smtpUrl.value(), from: mailFrom.value() }),
  smsSender: createGatewaySmsSender({ url: smsGatewayUrl.value(), token: secrets.smsGatewayToken.value() }),
}));
