import express, { Router } from 'express';
import { z } from 'zod';

import { type SentPush, sentPushSchema } from './pushClient';

const gorushRequestSchema = z.object({
  notifications: z.array(
    z.object({
      tokens: z.tuple([z.string()]),
      title: z.string(),
      message: z.string(),
      data: z.object({ body: sentPushSchema.shape.data }),
    }),
  ),
});

/** Stands in for the Gorush gateway: records each notification, and lists those of one token. */
export function createPushRouter(): Router {
  const pushes: SentPush[] = [];

  return Router()
    .get('/:token', (request, response) => {
      response.json(pushes.filter(({ token }) => token === request.params.token));
    })
    .post('/', express.json({ limit: '1mb' }), (request, response) => {
      const { notifications } = gorushRequestSchema.parse(request.body);
      for (const { tokens, title, message, data } of notifications) {
        pushes.unshift({ token: tokens[0], title, body: message, data: data.body });
      }
      response.json({ success: 'ok', counts: notifications.length, logs: [] });
    });
}
