import { createStore } from 'zustand/vanilla';

import type { TeamAlert } from '@/domain/team/alerts';
import { SECOND_MS } from '@/domain/time';
import { formatAlertSpeech } from '@/lib/i18n/teamAlerts';
import type { ProfileCache } from '@/lib/services/account/ProfileCache';
import type { SettingsStore } from '@/lib/services/account/SettingsStore';
import type { AudioQueue } from '@/lib/services/audio/AudioQueue';
import type { SessionService } from '@/lib/services/sessionService';
import type { ReadableStore } from '@/lib/utils/store';
import { i18n } from '@/locales';

const DISPLAY_DURATION_MS = 15 * SECOND_MS;

interface AnnouncerDependencies {
  settings: Pick<SettingsStore, 'store'>;
  profiles: Pick<ProfileCache, 'store'>;
  audioQueue: Pick<AudioQueue, 'speakText'>;
}

/** Speaks each team alert, and holds the latest one for display. */
export class TeamAnnouncer implements SessionService {
  private readonly state = createStore<{ alert: TeamAlert | null }>(() => ({ alert: null }));
  private displayTimer: ReturnType<typeof setTimeout> | undefined;
  readonly store: ReadableStore<{ alert: TeamAlert | null }> = this.state;

  constructor(private readonly dependencies: AnnouncerDependencies) {}

  stop(): void {
    this.clearAlert();
  }

  announceAlert(alert: TeamAlert): void {
    const { settings, audioQueue } = this.dependencies;
    clearTimeout(this.displayTimer);
    this.displayTimer = setTimeout(() => this.clearAlert(), DISPLAY_DURATION_MS);
    this.state.setState({ alert });

    if (settings.store.getState().isVoiceEnabled) {
      void audioQueue.speakText(this.formatSpeech(alert), 'message');
    }
  }

  formatSpeech(alert: TeamAlert): string {
    const profilesById = this.dependencies.profiles.store.getState();
    const userIds = 'userIds' in alert ? alert.userIds : [];
    const nicknames = userIds.map((id) => profilesById[id]?.nickname ?? i18n.t('unknownUser'));
    return formatAlertSpeech(alert, nicknames);
  }

  clearAlert(): void {
    clearTimeout(this.displayTimer);
    this.state.setState({ alert: null });
  }
}
