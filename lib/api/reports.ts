import { collection, doc, limit, orderBy, query, serverTimestamp, setDoc, where } from 'firebase/firestore';

import type { RequestOf } from '@/domain/callable';
import { resolveReportsContract } from '@/domain/community/contracts';
import { createOpenReport, type Report, type ReportRequest, reportSchema } from '@/domain/community/report';
import { AppError, hasErrorCode } from '@/domain/errors';
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
import { callFunction } from './callFunction';
import { awaitAcknowledgement } from './documents';
import { throwAppError } from './firebaseErrors';
import { type Observer, subscribeToQuery } from './listeners';

/** Newer reports enter the queue as these are resolved. */
const MAX_OPEN_REPORT_COUNT = 200;

export type ReportResolution = RequestOf<typeof resolveReportsContract>;

export async function createReport(
  backend: Backend,
  reporterId: string,
  request: ReportRequest,
): Promise<void> {
  const { id, ...report } = createOpenReport(reporterId, request);
  const reference = doc(backend.firestore, 'reports', id);
  try {
    await awaitAcknowledgement(setDoc(reference, { ...report, createdAt: serverTimestamp() }));
  } catch (error) {
    // A second report has the id of the first, and the rules refuse updates.
    throw hasErrorCode(error, 'common/FORBIDDEN') ? new AppError('community/ALREADY_REPORTED') : error;
  }
}

/** Emits the open reports, oldest first. */
export function subscribeToOpenReports(backend: Backend, observer: Observer<Report[]>): Unsubscribe {
  const reportsQuery = query(
    collection(backend.firestore, 'reports'),
    where('state', '==', 'open'),
    orderBy('createdAt'),
    limit(MAX_OPEN_REPORT_COUNT),
  );
  return subscribeToQuery(reportsQuery, reportSchema, observer);
}

export async function resolveReports(backend: Backend, resolution: ReportResolution): Promise<void> {
  await callFunction(backend, resolveReportsContract, resolution);
}

/** Refreshes the ID token, so that a role that was granted or revoked applies without signing in again. */
export async function fetchIsModerator(backend: Backend): Promise<boolean> {
  const token = await backend.auth.currentUser?.getIdTokenResult(true).catch(throwAppError);
  return token?.claims.moderator === true;
}
