import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import express, { Router } from 'express';
import { z } from 'zod';

import { getPort } from '@/dev/backend/addresses';
import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from '@/dev/backend/paths';
import { MAX_AUDIO_DURATION_S, MAX_SIZE_BYTES } from '@/domain/media/limits';

import { synthesizeAudio } from './sampleAudio';

const segmentSchema = z.string().regex(/^\w[\w.-]*$/);
const durationSchema = z.coerce.number().int().min(1).max(MAX_AUDIO_DURATION_S);

function resolveBucketPath(...segments: string[]): string {
  const bucketDirectory = join(CACHE_DIRECTORY, 'media', String(getPort('devServer')));
  return join(bucketDirectory, ...segments.map((segment) => segmentSchema.parse(segment)));
}

function writeObject(path: string, content: Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

/** Stands in for a public S3 bucket, without checking signatures. `seed/` holds the sample media. */
export function createMediaRouter(): Router {
  return Router()
    .use('/seed', express.static(join(PROJECT_DIRECTORY, 'dev/seed/images')))
    .use('/seed', express.static(join(PROJECT_DIRECTORY, 'dev/seed/videos')))
    .get('/seed/audio-:durationS.wav', ({ params }, _response, next) => {
      const durationS = durationSchema.parse(params.durationS);
      const path = resolveBucketPath('seed', `audio-${durationS}.wav`);
      if (!existsSync(path)) writeObject(path, synthesizeAudio(durationS));
      next();
    })
    .use(express.static(resolveBucketPath(), { redirect: false }))
    .get('/', ({ query }, response) => {
      const ownerId = basename(z.string().parse(query.prefix));
      const directory = resolveBucketPath(ownerId);
      const names = existsSync(directory) ? readdirSync(directory) : [];
      const contents = names.map((name) => `<Contents><Key>${ownerId}/${name}</Key></Contents>`);
      response.type('xml').send(`<ListBucketResult>${contents.join('')}</ListBucketResult>`);
    })
    .put(
      '/:ownerId/:name',
      express.raw({ type: '*/*', limit: 2 * MAX_SIZE_BYTES.video }),
      (request, response) => {
        const { ownerId, name } = request.params;
        writeObject(resolveBucketPath(ownerId, name), z.instanceof(Buffer).parse(request.body));
        response.sendStatus(200);
      },
    )
    .delete('/:ownerId/:name', ({ params }, response) => {
      rmSync(resolveBucketPath(params.ownerId, params.name), { force: true });
      response.sendStatus(204);
    });
}
