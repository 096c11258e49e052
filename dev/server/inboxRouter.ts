import express, { Router } from 'express';

import { type InboxMessage, inboxMessageSchema } from './inboxClient';

/** Stands in for the mail server and the SMS gateway: prints each message and lists them, newest first. */
export function createInboxRouter(): Router {
  const messages: InboxMessage[] = [];

  return Router()
    .get('/', (_request, response) => void response.json(messages))
    .post('/', express.json(), (request, response) => {
      const message = inboxMessageSchema.parse(request.body);
      messages.unshift(message);
      console.log(`To ${message.to}: ${message.text}`);
      response.sendStatus(204);
    });
}
