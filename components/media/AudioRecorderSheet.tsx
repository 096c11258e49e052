import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { MAX_AUDIO_DURATION_S } from '@/domain/media/limits';
import type { LocalMedia } from '@/domain/media/media';
import { useAudioRecorder } from '@/lib/hooks/media/useAudioRecorder';

import { RecordingMeter } from './RecordingMeter';
import { Waveform } from './Waveform';

interface AudioRecorderSheetProps {
  isOpen: boolean;
  onRecorded: (media: LocalMedia) => void;
  onClose: () => void;
}

export function AudioRecorderSheet({ isOpen, onRecorded, onClose }: AudioRecorderSheetProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const recorder = useAudioRecorder((media) => {
    // A recording that reaches the duration limit ends while the sheet is open.
    onClose();
    onRecorded(media);
  });

  function saveAndClose(): void {
    recorder.stopRecording();
    onClose();
  }

  function discardAndClose(): void {
    recorder.cancelRecording();
    onClose();
  }

  // Dismissing the sheet saves, so that a stray tap outside it cannot lose a long recording.
  return (
    <Sheet
      isOpen={isOpen}
      onClose={saveAndClose}
      title={t('recordAudio')}
      subtitle={t('recorder.subtitle', { minutes: MAX_AUDIO_DURATION_S / 60 })}
    >
      <Card color="surfaceVariant" style={styles.meter}>
        {recorder.isRecording ? (
          <RecordingMeter durationS={recorder.durationS} levels={recorder.levels} />
        ) : (
          <Waveform levels={recorder.levels} progress={0} color="primaryForeground" />
        )}
      </Card>
      {recorder.isRecording ? (
        <Button icon="stop" label={t('recorder.stop')} onPress={saveAndClose} />
      ) : (
        <Button icon="microphone" label={t('recorder.start')} onPress={recorder.startRecording} />
      )}
      <Button
        variant="plain"
        size="medium"
        label={recorder.isRecording ? t('recorder.discard') : t('common:actions.cancel')}
        onPress={discardAndClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  meter: { minHeight: 72, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
});
