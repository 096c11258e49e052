interface Environment {
  firebase: { apiKey: string; projectId: string; appId: string };
  mapboxToken: string;
  mediaBaseUrl: string;
  sentryDsn: string;
}

/** Returns the trimmed `value` of the setting `name`, or throws an error that names the setting. */
export function requireSetting(name: string, value: unknown): string {
  if (typeof value === 'string' && value.trim() !== '') return value.trim();
  throw new Error(`Missing setting ${name}. Set it in .env; .env.example describes it.`);
}

/** Expo inlines a variable only where `process.env.NAME` is written out, hence the repeated names. */
export function readEnvironment(): Environment {
  return {
    firebase: {
      apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: requireSetting(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    mapboxToken: requireSetting('EXPO_PUBLIC_MAPBOX_TOKEN', process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    mediaBaseUrl: requireSetting('EXPO_PUBLIC_MEDIA_BASE_URL', process.env.EXPO_PUBLIC_MEDIA_BASE_URL),
    sentryDsn: requireSetting('EXPO_PUBLIC_SENTRY_DSN', process.env.EXPO_PUBLIC_SENTRY_DSN),
  };
}
