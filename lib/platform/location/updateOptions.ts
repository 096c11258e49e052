import { Accuracy, ActivityType, type LocationOptions, type LocationTaskOptions } from 'expo-location';

import { lightColors } from '@/constants/colors';
import { SECOND_MS } from '@/domain/time';
import { i18n } from '@/locales';

export const DISPLAY_OPTIONS: LocationOptions = {
  accuracy: Accuracy.High,
  timeInterval: 2 * SECOND_MS,
  distanceInterval: 0,
  // Otherwise Android asks for Google's network location at each start, and rejects if the user declines.
  mayShowUserSettingsDialog: false,
};

/** `timeInterval` applies on Android only; iOS delivers a fix whenever it has one. */
const LEVEL_OPTIONS = {
  sharing: { accuracy: Accuracy.High, timeInterval: 10 * SECOND_MS, activityType: ActivityType.Other },
  navigation: {
    accuracy: Accuracy.BestForNavigation,
    timeInterval: SECOND_MS,
    // `AutomotiveNavigation` would move the fixes of a walker or a train onto the nearest road.
    activityType: ActivityType.OtherNavigation,
  },
} satisfies Record<string, LocationTaskOptions>;

export function getTaskOptions(level: keyof typeof LEVEL_OPTIONS): LocationTaskOptions {
  return {
    ...LEVEL_OPTIONS[level],
    // The default distance filter and automatic pausing would make a stationary user appear offline.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    deferredUpdatesDistance: 0,
    deferredUpdatesInterval: 0,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t(`guidance:foregroundService.${level}.title`),
      notificationBody: i18n.t(`guidance:foregroundService.${level}.body`),
      notificationColor: lightColors.primary,
      // expo-speech shuts its engine down with the activity, so guidance cannot outlive it. A share can.
      killServiceOnDestroy: level === 'navigation',
    },
  };
}
