import { type AudioMode, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { SerialQueue } from '@/lib/utils/SerialQueue';

/** `announcement` ducks other apps' audio; `playback` and `recording` pause it. */
type AudioUsage = 'recording' | 'playback' | 'announcement';

/** Calling it again does nothing. */
export type ReleaseAudioSession = () => Promise<void>;

const holders = new Set<{ usage: AudioUsage }>();
const sessionChanges = new SerialQueue();

function getAudioMode(): AudioMode {
  const usages = [...holders].map((holder) => holder.usage);
  return {
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
    // Recording mode switches a Bluetooth headset to its call profile, so it must end with the recording.
    allowsRecording: usages.includes('recording'),
    interruptionMode: usages.every((usage) => usage === 'announcement') ? 'duckOthers' : 'doNotMix',
  };
}

function updateSession(): Promise<void> {
  return sessionChanges.runTask(async () => {
    // Deactivation is what restores other apps' volume. iOS reports an error if audio is still draining,
    // and deactivates the session regardless.
    if (holders.size === 0) await setIsAudioActiveAsync(false).catch(() => undefined);
    await setAudioModeAsync(getAudioMode());
    if (holders.size > 0) await setIsAudioActiveAsync(true);
  });
}

/**
 * Activates the app's one audio session until the returned function is called. Hold it around every use of
 * expo-audio: Android rejects playback without it. Create players with `keepAudioSessionActive`, or iOS
 * deactivates the session when they pause, which cuts off speech.
 */
export async function acquireAudioSession(usage: AudioUsage): Promise<ReleaseAudioSession> {
  const holder = { usage };
  holders.add(holder);
  try {
    await updateSession();
  } catch (error) {
    holders.delete(holder);
    throw error;
  }
  return async () => {
    if (holders.delete(holder)) await updateSession();
  };
}
