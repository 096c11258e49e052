import type { Firestore } from 'firebase-admin/firestore';

import { waitUntil } from '@/dev/simulated/waitUntil';
import type { LivePosition } from '@/domain/positions/livePosition';
import { getPointAlongLine, type MeasuredLine } from '@/domain/routing/measuredLine';

import { createLivePosition } from './liveDocuments';

/** Team members without a phone, for teams too large to run a SimulatedPhone for each member. */
export class ScriptedMembers {
  constructor(
    private readonly firestore: Firestore,
    private readonly teamSessionId: string,
    private readonly line: MeasuredLine,
  ) {}

  async setMemberIds(memberIds: string[]): Promise<void> {
    await this.firestore.doc(`teamSessions/${this.teamSessionId}`).update({ memberIds });
  }

  /** Writes the position that the member's phone would publish `progressM` along the route. */
  async moveMember(userId: string, progressM: number, overrides: Partial<LivePosition> = {}): Promise<void> {
    await this.moveMembers([userId], progressM, overrides);
  }

  /** As `moveMember`, in one batch: the emulator resends the whole team's positions after each commit. */
  async moveMembers(
    userIds: string[],
    progressM: number,
    overrides: Partial<LivePosition> = {},
  ): Promise<void> {
    const { lat, lon, headingDeg } = getPointAlongLine(this.line, progressM);
    const fields = {
      lat,
      lon,
      heading: headingDeg,
      routeId: 'scripted',
      remainingDistanceM: Math.round(this.line.lengthM - progressM),
      estimatedArrivalAt: new Date(),
      teamSessionId: this.teamSessionId,
      ...overrides,
    };
    // The emulator occasionally fails a commit with UNKNOWN while a gRPC client listens, so it is retried.
    await waitUntil(() => {
      const batch = this.firestore.batch();
      userIds.forEach((id) =>
        batch.set(this.firestore.doc(`livePositions/${id}`), createLivePosition(id, fields)),
      );
      return batch.commit();
    });
  }
}
