import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import { getRecordingPlaces, type Recording } from '@/domain/recording/recording';
import { createEndPlaces } from '@/domain/tracks/endPlaces';
import { reverseGeocode } from '@/lib/api/routing';

export function useIsRecording(): boolean {
  return useStore(useSessionServices().recorder.store, (state) => state.isRecording);
}

/** Returns the first recording that was unsaved when the caller mounted, or null if there was none. */
export function useUnsavedRecording(): Recording | null {
  const { recorder } = useSessionServices();
  const [recording] = useState(() => recorder.store.getState().unsavedRecordings[0] ?? null);
  return recording;
}

/** Saves `recording` under a title. Its end places are named if reverse geocoding has completed by then. */
export function useSaveRecording(recording: Recording): UseMutationResult<void, Error, string> {
  const { backend } = useAppServices();
  const { recorder } = useSessionServices();
  const { data: endNames = [] } = useQuery({
    queryKey: ['recordingEndNames', recording.id],
    queryFn: () =>
      Promise.all(
        createEndPlaces(recording.segments.flat()).map(
          async ({ lat, lon }) => (await reverseGeocode(backend, { lat, lon }))?.name ?? null,
        ),
      ),
  });

  return useMutation({
    mutationFn: (title) =>
      recorder.saveRecording(recording, { title, places: getRecordingPlaces(recording, endNames) }),
  });
}

export function useDiscardRecording(recording: Recording): UseMutationResult<void, Error, void> {
  const { recorder } = useSessionServices();
  return useMutation({ mutationFn: () => recorder.discardRecording(recording) });
}
