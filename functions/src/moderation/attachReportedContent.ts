import { commentSchema } from '@/domain/community/comment';
import { postSchema } from '@/domain/community/post';
import { parseTargetPath, type ReportedContent, reportSchema } from '@/domain/community/report';
import { placeDocumentSchema, workSchema } from '@/domain/tracks/work';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { parseDocument, parseDocuments } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/serverContext';

async function copyWork(target: DocumentSnapshot): Promise<ReportedContent | null> {
  const work = parseDocument(target, workSchema);
  if (work === null) return null;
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
    media: [work, ...places].flatMap(({ media }) => media),
  };
}

async function copyContent(target: DocumentSnapshot): Promise<ReportedContent | null> {
  switch (parseTargetPath(target.ref.path).targetType) {
    case 'track':
      return copyWork(target);
    case 'post': {
      const post = parseDocument(target, postSchema);
      return post && { authorId: post.authorId, title: post.title, body: post.body, media: post.media };
    }
    case 'comment': {
      const comment = parseDocument(target, commentSchema);
      return comment && { authorId: comment.authorId, title: null, body: comment.body, media: [] };
    }
  }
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
