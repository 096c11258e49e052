import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { MailSender } from './auth/mailSender';
import type { SmsSender } from './auth/smsSender';
import type { ObjectStorage } from './media/objectStorage';
import type { PushGateway } from './push/pushGateway';
import type { RoutingProviders } from './routing/routingProviders';

/** The outside services and secrets that a server entry point supplies. */
export interface ServerProviders extends RoutingProviders {
  signInCodeSecret: string;
  mailSender: MailSender;
  smsSender: SmsSender;
  pushGateway: PushGateway;
  objectStorage: ObjectStorage;
}

/** The first argument of every handler. */
export interface ServerContext extends ServerProviders {
  auth: Auth;
  firestore: Firestore;
  getNowMs: () => number;
}

export type GetServerContext = () => ServerContext;

/** Cloud Functions, keyed by their deployed names. */
export type FunctionGroup = Record<string, CallableFunction>;
