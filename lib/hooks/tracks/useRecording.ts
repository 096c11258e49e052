import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import { getElementAt } from '@/domain/array';
import { getRecordingPlaces, type Recording } from '@/domain/recording/recording';
import { createEndPlaces } from '@/domain/tracks/endPlaces';
import { reverseGeocode } from '@/lib/api/routing';

export function useIsRecording(): boolean {
  return useStore(useSessionServices().recorder.store, (state) => state.isRecording);
}

/** Returns the first recording that was unsaved when the caller mounted. */
export function useUnsavedRecording(): Recording {
  const { recorder } = useSessionServices();
  const [recording] = useState(() => getElementAt(recorder.store.getState().unsavedRecordings, 0));
  return recording;
}

/** Saves `recording` under a title. Its ends get their names if the server has answered by then. */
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
