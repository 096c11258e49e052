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
    const { lat, lon, headingDeg } = getPointAlongLine(this.line, progressM);
    const position = createLivePosition(userId, {
      lat,
      lon,
      heading: headingDeg,
      routeId: 'scripted',
      remainingDistanceM: Math.round(this.line.lengthM - progressM),
      estimatedArrivalAt: new Date(),
      teamSessionId: this.teamSessionId,
      ...overrides,
    });
    // The emulator occasionally fails a write with UNKNOWN while a phone listens, so it is repeated.
    await waitUntil(() => this.firestore.doc(`livePositions/${userId}`).set(position));
  }
}
