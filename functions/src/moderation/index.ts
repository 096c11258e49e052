import { resolveReportsContract } from '@/domain/community/contracts';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { createCallable } from '@/functions/src/core/callable';
import { logError } from '@/functions/src/core/logError';
import type { FunctionGroup, GetServerContext } from '@/functions/src/serverContext';

import { attachReportedContent } from './attachReportedContent';
import { resolveReports } from './resolveReports';

export function createModerationFunctions(getContext: GetServerContext): FunctionGroup {
  return {
    resolveReports: createCallable(getContext, resolveReportsContract, resolveReports),
    // It is retried, because the queue shows a report only once it has its copy.
    attachReportedContent: onDocumentCreated({ document: 'reports/{reportId}', retry: true }, ({ params }) =>
      attachReportedContent(getContext(), params.reportId).catch((error: unknown) => {
        logError('attachReportedContent', error);
        // The platform logs what is thrown, and the original error can quote the content.
        throw new Error('attachReportedContent failed');
      }),
    ),
  };
}
