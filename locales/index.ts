import { createInstance } from 'i18next';

import auth from './en/auth.json';
import chats from './en/chats.json';
import common from './en/common.json';
import community from './en/community.json';
import friends from './en/friends.json';
import guidance from './en/guidance.json';
import map from './en/map.json';
import media from './en/media.json';
import moderation from './en/moderation.json';
import profile from './en/profile.json';
import push from './en/push.json';
import radar from './en/radar.json';
import routing from './en/routing.json';
import sharing from './en/sharing.json';
import team from './en/team.json';
import tracks from './en/tracks.json';

const englishResources = {
  auth,
  chats,
  common,
  community,
  friends,
  guidance,
  map,
  media,
  moderation,
  profile,
  push,
  radar,
  routing,
  sharing,
  team,
  tracks,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

/** Shared by the app and the functions. Components read it through `useTranslation`. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // The output is native text, never HTML.
  interpolation: { escapeValue: false },
});
