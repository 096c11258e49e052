import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createSmtpMailSender } from './auth/mailSender';
import { createGatewaySmsSender } from './auth/smsSender';
import { createFunctions } from './createFunctions';
import { createS3ObjectStorage } from './media/objectStorage';
import { createGorushGateway } from './push/pushGateway';
import { createRoutingProviders } from './routing/routingProviders';

const mailFrom = defineString('MAIL_FROM');
const smsGatewayUrl = defineString('SMS_GATEWAY_URL');
const pushGatewayUrl = defineString('PUSH_GATEWAY_URL');
const iosBundleId = defineString('IOS_BUNDLE_ID');
const mapboxUrl = defineString('MAPBOX_URL', { default: 'https://api.mapbox.com' });
const valhallaUrl = defineString('VALHALLA_URL');
const motisUrl = defineString('MOTIS_URL');
const s3Endpoint = defineString('S3_ENDPOINT');
const s3Region = defineString('S3_REGION', { default: 'us-east-1' });
const s3Bucket = defineString('S3_BUCKET');
const mediaBaseUrl = defineString('MEDIA_BASE_URL');

const secrets = {
  signInCodeSecret: defineSecret('SIGN_IN_CODE_SECRET'),
  smtpUrl: defineSecret('SMTP_URL'),
  smsGatewayToken: defineSecret('SMS_GATEWAY_TOKEN'),
  mapboxToken: defineSecret('MAPBOX_TOKEN'),
  s3AccessKeyId: defineSecret('S3_ACCESS_KEY_ID'),
  s3SecretAccessKey: defineSecret('S3_SECRET_ACCESS_KEY'),
  pushGatewayToken: defineSecret('PUSH_GATEWAY_TOKEN'),
};

setGlobalOptions({ secrets: Object.values(secrets), vpcConnector: defineString('VPC_CONNECTOR') });

export = createFunctions(() => ({
  signInCodeSecret: secrets.signInCodeSecret.value(),
  mailSender: createSmtpMailSender({ url: secrets.smtpUrl.value(), from: mailFrom.value() }),
  smsSender: createGatewaySmsSender({ url: smsGatewayUrl.value(), token: secrets.smsGatewayToken.value() }),
  pushGateway: createGorushGateway({
    url: pushGatewayUrl.value(),
    token: secrets.pushGatewayToken.value(),
    iosBundleId: iosBundleId.value(),
  }),
  objectStorage: createS3ObjectStorage({
    endpoint: s3Endpoint.value(),
    region: s3Region.value(),
    bucket: s3Bucket.value(),
    publicBaseUrl: mediaBaseUrl.value(),
    accessKeyId: secrets.s3AccessKeyId.value(),
    secretAccessKey: secrets.s3SecretAccessKey.value(),
  }),
  ...createRoutingProviders({
    mapboxUrl: mapboxUrl.value(),
    mapboxToken: secrets.mapboxToken.value(),
    valhallaUrl: valhallaUrl.value(),
    motisUrl: motisUrl.value(),
  }),
}));
