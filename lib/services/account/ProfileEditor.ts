import type { LocalMedia } from '@/domain/media/media';
import type { AvatarSource, ProfileChanges } from '@/domain/users/userProfile';
import { fetchCommittedProfile } from '@/lib/api/users';
import type { UploadQueue } from '@/lib/services/media/UploadQueue';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { avatarCandidatesFormat } from '@/lib/storage/formats/account';
import type { PersistedState } from '@/lib/storage/PersistedState';
import { assertOnline } from '@/lib/utils/assertOnline';
import { SerialQueue } from '@/lib/utils/SerialQueue';

import type { OwnProfileStore } from './OwnProfileStore';

interface ProfileEdit {
  nickname: string;
  /** Null removes the avatar; undefined leaves it unchanged. */
  image?: LocalMedia | null;
}

/**
 * Saves the user's nickname and avatar. A write that times out can still be applied, so both the old and the
 * new avatar are stored as candidates until the server's profile shows which one is unused.
 */
export class ProfileEditor implements SessionService {
  private readonly queue = new SerialQueue();
  private readonly candidates: PersistedState<AvatarSource[]>;
  private isStopped = false;

  constructor(
    private readonly context: SessionContext,
    private readonly dependencies: { ownProfile: OwnProfileStore; uploads: UploadQueue },
  ) {
    this.candidates = context.storage.openState(avatarCandidatesFormat, []);
  }

  async start(): Promise<void> {
    await this.candidates.loadValue();
    void this.discardUnusedAvatars();
  }

  stop(): void {
    this.isStopped = true;
  }

  /** Makes `discardUnusedAvatars` delete `avatar`, unless the profile refers to it by then. */
  addCandidate(avatar: AvatarSource): Promise<void> {
    return this.candidates.updateValue((candidates) => [...new Set([...candidates, avatar])]);
  }

  /** A failed call can be repeated with the same `image` until `discardUnusedAvatars` is called. */
  saveProfile({ nickname, image }: ProfileEdit): Promise<void> {
    const { ownProfile, uploads } = this.dependencies;
    return this.queue.runTask(async () => {
      assertOnline(this.context.deviceStatus);
      const changes: ProfileChanges = { nickname };
      if (image !== undefined) {
        const previousUrl = ownProfile.store.getState().profile?.avatarUrl;
        if (previousUrl) await this.addCandidate(previousUrl);
        changes.avatarUrl = image && (await uploads.waitForUpload(image)).url;
      }
      await ownProfile.updateProfile(changes);
    });
  }

  /** Never rejects. After a failure the candidates remain for the next call, which each launch makes. */
  async discardUnusedAvatars(): Promise<void> {
    const candidates = this.candidates.store.getState();
    if (candidates.length === 0) return;
    await this.queue
      .runTask(() => this.resolveCandidates(candidates))
      .catch(this.context.errorReporter.reportError);
  }

  private async resolveCandidates(candidates: readonly AvatarSource[]): Promise<void> {
    if (this.isStopped) return;
    assertOnline(this.context.deviceStatus);
    const profile = await fetchCommittedProfile(this.context.backend, this.context.userId);
    if (!profile) return;
    for (const candidate of candidates) await this.resolveCandidate(candidate, profile.avatarUrl);
  }

  private async resolveCandidate(candidate: AvatarSource, avatarUrl: string | null): Promise<void> {
    if (this.isStopped) return;
    const { uploads } = this.dependencies;
    if (typeof candidate !== 'string') {
      const isUsed = uploads.getMediaRef(candidate.id)?.url === avatarUrl;
      await (isUsed ? uploads.releaseUpload(candidate.id) : uploads.discardAttachment(candidate));
    } else if (candidate !== avatarUrl) {
      await uploads.discardUrl(candidate);
    }
    await this.candidates.updateValue((candidates) => candidates.filter((other) => other !== candidate));
  }
}
