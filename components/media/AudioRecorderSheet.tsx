import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { hasErrorCode } from '@/domain/errors';
import { MAX_AUDIO_DURATION_S } from '@/domain/media/limits';
import type { LocalMedia } from '@/domain/media/media';
import { useAudioRecorder } from '@/lib/hooks/media/useAudioRecorder';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

import { RecordingMeter } from './RecordingMeter';
import { Waveform } from './Waveform';

interface AudioRecorderSheetProps {
  isOpen: boolean;
  onRecorded: (media: LocalMedia) => void;
  onClose: () => void;
}

export function AudioRecorderSheet({ isOpen, onRecorded, onClose }: AudioRecorderSheetProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const requestConfirmation = useConfirmation();
  const [startError, setStartError] = useState<unknown>(null);
  const recorder = useAudioRecorder((media) => {
    // A recording that reaches the duration limit ends while the sheet is open.
    onClose();
    onRecorded(media);
  }, setStartError);
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => void Linking.openSettings(),
  };

  function startRecording(): void {
    setStartError(null);
    recorder.startRecording();
  }

  function closeSheet(): void {
    setStartError(null);
    onClose();
  }

  function saveRecording(): void {
    recorder.stopRecording();
    closeSheet();
  }

  function discardRecording(): void {
    recorder.cancelRecording();
    closeSheet();
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('recorder.confirmDiscard.title'),
      message: t('recorder.confirmDiscard.message'),
      confirmLabel: t('recorder.confirmDiscard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) discardRecording();
  }

  // Dismissing the sheet saves, so that an accidental tap outside it cannot lose a long recording.
  return (
    <Sheet
      isOpen={isOpen}
      onClose={saveRecording}
      title={t('recordAudio')}
      subtitle={t('recorder.subtitle', { minutes: MAX_AUDIO_DURATION_S / 60 })}
    >
      {startError ? (
        <Notice
          icon="microphone-off"
          color="warningContainer"
          message={getErrorMessage(startError)}
          action={hasErrorCode(startError, 'media/MICROPHONE_DENIED') ? settingsAction : undefined}
          style={styles.meter}
        />
      ) : (
        <Card color="surfaceVariant" style={styles.meter}>
          {recorder.isRecording ? (
            <RecordingMeter durationS={recorder.durationS} levels={recorder.levels} />
          ) : (
            <Waveform levels={recorder.levels} progress={0} color="primaryForeground" />
          )}
        </Card>
      )}
      {recorder.isRecording ? (
        <Button icon="stop" label={t('recorder.stop')} onPress={saveRecording} />
      ) : (
        <Button icon="microphone" label={t('recorder.start')} onPress={startRecording} />
      )}
      <Button
        variant="plain"
        size="medium"
        label={recorder.isRecording ? t('recorder.discard') : t('common:actions.cancel')}
        onPress={recorder.isRecording ? () => void confirmDiscard() : discardRecording}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  meter: { minHeight: 72, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
});
