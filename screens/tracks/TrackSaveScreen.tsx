import type { ReactElement } from 'react';

import { MissingContent } from '@/components/tracks/MissingContent';
import { RecordingForm } from '@/components/tracks/RecordingForm';
import { useUnsavedRecording } from '@/lib/hooks/tracks/useRecording';
import type { MainScreenProps } from '@/navigation/types';

export function TrackSaveScreen({ navigation }: MainScreenProps<'TrackSave'>): ReactElement {
  const recording = useUnsavedRecording();
  if (!recording) return <MissingContent kind="recording" />;
  return (
    <RecordingForm
      recording={recording}
      onSaved={() => navigation.replace('TrackEditor', { trackId: recording.id })}
      onDiscarded={() => navigation.pop()}
    />
  );
}
