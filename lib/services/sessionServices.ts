import { OwnProfileStore } from './account/OwnProfileStore';
import { ProfileCache } from './account/ProfileCache';
import { SettingsStore } from './account/SettingsStore';
import type { SessionContext } from './sessionService';

export interface SessionServices {
  settings: SettingsStore;
  ownProfile: OwnProfileStore;
  profiles: ProfileCache;
}

/** Wires the services of one user. They start in the order of the returned keys, and stop in reverse. */
export function createSessionServices(context: SessionContext): SessionServices {
  const settings = new SettingsStore(context);
  const ownProfile = new OwnProfileStore(context);
  const profiles = new ProfileCache(context, { ownProfile });

  return {
    settings,
    ownProfile,
    profiles,
  };
}
