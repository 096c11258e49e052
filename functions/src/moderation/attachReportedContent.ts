import { parseTargetPath, type ReportedContent, reportSchema } from '@/domain/community/report';
import { idSchema } from '@/domain/id';
import { mediaRefSchema } from '@/domain/media/media';
import { placeDocumentSchema, workSchema } from '@/domain/tracks/work';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseDocument, parseDocuments } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/serverContext';

/** A work holds up to 510 files, whose copies could exceed the 1 MiB limit of a document. */
export const MAX_COPIED_MEDIA_COUNT = 100;

/** A post or comment. Its author writes it, so a malformed field must not exclude it from the queue. */
const contributionSchema = z.object({
  authorId: idSchema,
  title: z.string().nullable().catch(null),
  body: z.string().catch(''),
  media: z.array(mediaRefSchema).catch([]),
});

async function copyWork(target: DocumentSnapshot): Promise<ReportedContent> {
  const work = workSchema.parse({ ...target.data(), id: target.id });
  const places = parseDocuments(
    await target.ref.collection('places').orderBy('order').get(),
    placeDocumentSchema,
  );
  const paragraphs = [
    work.intro,
    ...places.map(({ name, text }) => (text === '' ? name : `${name}: ${text}`)),
  ];
  return {
    authorId: work.ownerId,
    title: work.title,
    body: paragraphs.join('\n').trim(),
    media: [work, ...places].flatMap(({ media }) => media).slice(0, MAX_COPIED_MEDIA_COUNT),
  };
}

async function copyContent(target: DocumentSnapshot): Promise<ReportedContent> {
  const { targetType } = parseTargetPath(target.ref.path);
  return targetType === 'track' ? copyWork(target) : contributionSchema.parse(target.data());
}

/** Copies the target into a new report. A report about a deleted or hidden target needs no review and is deleted. */
export async function attachReportedContent({ firestore }: ServerContext, reportId: string): Promise<void> {
  const reference = firestore.doc(`reports/${reportId}`);
  const report = parseDocument(await reference.get(), reportSchema.partial({ content: true }));
  if (report === null || report.content) return;

  const target = await firestore.doc(report.targetPath).get();
  if (target.get('status') === 'visible') await reference.update({ content: await copyContent(target) });
  else await reference.delete();
}
