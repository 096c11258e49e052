import { useToast } from '@/contexts/ToastContext';
import { createFollowPlan, type FollowedTrack } from '@/domain/tracks/followPlan';
import { useMainNavigation } from '@/navigation/useMainNavigation';

/** Returns a function that opens Route preview along a track. */
export function useFollowTrack(): (track: FollowedTrack) => void {
  const navigation = useMainNavigation();
  const { showError } = useToast();

  return (track) => {
    try {
      navigation.navigate('RoutePreview', { ...createFollowPlan(track), includesAllViaPoints: true });
    } catch (error) {
      showError(error);
    }
  };
}
