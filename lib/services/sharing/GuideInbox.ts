import { hasErrorCode } from '@/domain/errors';
import { getGuideRequestState, type GuideRequest } from '@/domain/sharing/guideRequest';
import {
  claimGuideRequest,
  markGuideRequestStarted,
  subscribeToSentGuideRequests,
} from '@/lib/api/guideRequests';
import type { SessionContext } from '@/lib/services/sessionService';
import { type GuideAnswer, guideAnswersFormat } from '@/lib/storage/formats/sharing';
import type { JsonFile } from '@/lib/storage/JsonFile';
import type { Unsubscribe } from '@/lib/utils/store';

/**
 * The guide requests to the user, and this phone's answers. Answers are stored until the server no longer
 * lists their requests, so that none starts twice after a restart or a lost call.
 */
export class GuideInbox {
  private readonly file: JsonFile<GuideAnswer[]>;
  private readonly claimId: string;
  private sentRequests: GuideRequest[] = [];
  private answers: GuideAnswer[] = [];

  constructor(private readonly context: SessionContext) {
    this.file = context.storage.openFile(guideAnswersFormat);
    this.claimId = context.createId();
  }

  async loadAnswers(): Promise<void> {
    this.answers = (await this.file.readValue()) ?? [];
  }

  subscribeToRequests(onChange: () => void): Unsubscribe {
    const { backend, userId, errorReporter } = this.context;
    return subscribeToSentGuideRequests(backend, userId, {
      onData: (requests) => {
        this.sentRequests = [...requests].sort((left, right) => right.at.getTime() - left.at.getTime());
        this.setAnswers(this.answers.filter(({ requestId }) => requests.some(({ id }) => id === requestId)));
        onChange();
      },
      onError: errorReporter.reportError,
    });
  }

  /** Returns the requests that are neither expired nor answered, newest first. */
  getOpenRequests(): GuideRequest[] {
    return this.sentRequests.filter(
      (request) =>
        getGuideRequestState(request, Date.now()) === 'sent' &&
        !this.answers.some(({ requestId }) => requestId === request.id),
    );
  }

  /** True also for a request that the user has declined. */
  isStartable(request: GuideRequest): boolean {
    const hasStarted = this.answers.some(({ requestId, isStarted }) => requestId === request.id && isStarted);
    return !hasStarted && getGuideRequestState(request, Date.now()) === 'sent';
  }

  /** Rejects if `request` has expired, or if another phone of the user has claimed it. */
  claimRequest(request: GuideRequest): Promise<void> {
    return claimGuideRequest(this.context.backend, request.id, this.claimId);
  }

  /** Also declines the earlier open requests, which `request` has superseded. */
  answerRequest(request: GuideRequest, { isStarted }: { isStarted: boolean }): void {
    const earlierRequests = this.getOpenRequests().filter(({ at }) => at < request.at);
    this.setAnswers([
      ...this.answers.filter(({ requestId }) => requestId !== request.id),
      ...earlierRequests.map(({ id }) => ({ requestId: id, isStarted: false })),
      { requestId: request.id, isStarted },
    ]);
  }

  /** Tells the server of each start that it does not list yet. */
  reportStarts(): void {
    const { backend, deviceStatus, errorReporter } = this.context;
    if (!deviceStatus.getState().isOnline) return;
    for (const { requestId } of this.answers.filter(({ isStarted }) => isStarted)) {
      markGuideRequestStarted(backend, requestId).catch((error: unknown) => {
        if (!hasErrorCode(error, 'sharing/GUIDE_REQUEST_EXPIRED')) errorReporter.reportError(error);
      });
    }
  }

  private setAnswers(answers: GuideAnswer[]): void {
    if (answers.length === 0 && this.answers.length === 0) return;
    this.answers = answers;
    this.file.writeValue(answers).catch(this.context.errorReporter.reportError);
    this.reportStarts();
  }
}
