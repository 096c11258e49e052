import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';

/** Opens Track save whenever a recording is unsaved and the navigation screen has closed. */
export function useOpenTrackSave(): void {
  const container = use(NavigationContainerRefContext);
  const { guidance, recorder } = useSessionServices();
  // An interrupted trip may yet be resumed, which continues its recording.
  const isNavigating = useStore(
    guidance.store,
    ({ trip, interruptedTrip }) => (trip ?? interruptedTrip) !== null,
  );
  const hasRecording = useStore(recorder.store, ({ unsavedRecordings }) => unsavedRecordings.length > 0);

  useEffect(() => {
    if (!container || isNavigating || !hasRecording) return undefined;

    const openTrackSave = (): void => {
      if (!container.isReady()) return;
      const isBlocked = container
        .getRootState()
        ?.routes.some(({ name }) => name === 'Guidance' || name === 'TrackSave');
      if (!isBlocked) container.dispatch(StackActions.push('TrackSave'));
    };
    openTrackSave();
    return container.addListener('state', openTrackSave);
  }, [container, hasRecording, isNavigating]);
}
