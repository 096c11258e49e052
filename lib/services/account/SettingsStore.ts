import { createDefaultSettings, type Settings } from '@/domain/settings';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { settingsFormat } from '@/lib/storage/formats/account';
import type { PersistedState } from '@/lib/storage/PersistedState';
import type { ReadableStore } from '@/lib/utils/store';

export class SettingsStore implements SessionService {
  private readonly state: PersistedState<Settings>;
  readonly store: ReadableStore<Settings>;

  constructor({ storage, regionCode }: SessionContext) {
    this.state = storage.openState(settingsFormat, createDefaultSettings(regionCode));
    this.store = this.state.store;
  }

  start(): Promise<void> {
    return this.state.loadValue();
  }

  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.state.updateValue((settings) => ({ ...settings, ...changes }));
  }
}
