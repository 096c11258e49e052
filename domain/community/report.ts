import { z } from 'zod';

import { idSchema } from '@/domain/id';
import { mediaRefSchema } from '@/domain/media/media';
import { dateSchema } from '@/domain/time';

import { ITEM_COLLECTIONS, type ItemKey } from './feedItem';

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'dangerous',
  'inappropriate',
  'privacy',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The document path of a post, a work, or a comment under either. */
export const targetPathSchema = z.string().regex(/^(posts|works)\/[\w-]{1,256}(\/comments\/[\w-]{1,256})?$/);

const reportedContentSchema = z.object({
  authorId: idSchema,
  /** Null for a comment. */
  title: z.string().nullable(),
  body: z.string(),
  media: z.array(mediaRefSchema),
});
export type ReportedContent = z.infer<typeof reportedContentSchema>;

/** `reports/{targetType_targetId_reporterId}`, once the server has attached `content`. */
export const reportSchema = z.object({
  id: z.string(),
  targetPath: targetPathSchema,
  reason: z.enum(REPORT_REASONS),
  createdAt: dateSchema,
  /** A copy of the target as it was reported, which a later edit does not change. */
  content: reportedContentSchema,
});
export type Report = z.infer<typeof reportSchema>;

interface ReportTarget {
  targetType: 'post' | 'track' | 'comment';
  targetId: string;
  /** The target itself, or the item that a comment is under. */
  item: ItemKey;
}

export function parseTargetPath(targetPath: string): ReportTarget {
  const [collectionName, id = '', , commentId] = targetPath.split('/');
  const item: ItemKey = { type: collectionName === ITEM_COLLECTIONS.post.name ? 'post' : 'track', id };
  return commentId === undefined
    ? { targetType: item.type, targetId: id, item }
    : { targetType: 'comment', targetId: commentId, item };
}

export type ReportRequest = Pick<Report, 'targetPath' | 'reason'>;

interface OpenReport extends ReportRequest, Omit<ReportTarget, 'item'> {
  id: string;
  reporterId: string;
  state: 'open';
}

/** Returns the fields that a reporter writes, except `createdAt`. The id allows one report per user and target. */
export function createOpenReport(reporterId: string, { targetPath, reason }: ReportRequest): OpenReport {
  const { targetType, targetId: documentId, item } = parseTargetPath(targetPath);
  // The author chooses a comment's id, and can repeat it under other items.
  const targetId = targetType === 'comment' ? `${item.id}_${documentId}` : documentId;
  const id = `${targetType}_${targetId}_${reporterId}`;
  return { id, targetType, targetId, targetPath, reporterId, reason, state: 'open' };
}

export interface ReportGroup {
  targetPath: string;
  reports: Report[];
  /** Each distinct version that was reported, oldest first. */
  versions: ReportedContent[];
}

/** Groups `reports`, which are oldest first, by target. The most reported target comes first. */
export function groupReports(reports: readonly Report[]): ReportGroup[] {
  const groupsByPath = new Map<string, ReportGroup>();
  for (const report of reports) {
    const { targetPath, content } = report;
    const group = groupsByPath.get(targetPath) ?? { targetPath, reports: [], versions: [] };
    group.reports.push(report);
    if (JSON.stringify(content) !== JSON.stringify(group.versions.at(-1))) group.versions.push(content);
    groupsByPath.set(targetPath, group);
  }
  return [...groupsByPath.values()].sort((left, right) => right.reports.length - left.reports.length);
}
