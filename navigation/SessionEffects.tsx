import { useRefusedCommentWarnings } from '@/lib/hooks/community/useRefusedComments';
import { useGuidanceEffects } from '@/lib/hooks/guidance/useGuidanceEffects';
import { useOpenPendingLink } from '@/lib/hooks/links/useOpenPendingLink';
import { usePushNotifications } from '@/lib/hooks/push/usePushNotifications';
import { useGuideRequestHandling } from '@/lib/hooks/sharing/useGuideRequestHandling';
import { useOpenTrackSave } from '@/lib/hooks/tracks/useOpenTrackSave';
import { useRecordingWarnings } from '@/lib/hooks/tracks/useRecordingWarnings';

/** Opens screens and dialogs for events that can occur on any screen, without re-rendering the navigator. */
export function SessionEffects(): null {
  useGuidanceEffects();
  useOpenPendingLink();
  useOpenTrackSave();
  useRecordingWarnings();
  useRefusedCommentWarnings();
  useGuideRequestHandling();
  usePushNotifications();
  return null;
}
