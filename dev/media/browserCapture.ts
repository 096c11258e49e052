import { AppError } from '@/domain/errors';
import { MAX_AUDIO_DURATION_S } from '@/domain/media/limits';
import { SECOND_MS } from '@/domain/time';
import { expoMediaPicker } from '@/lib/platform/media/expoMediaPicker';
import type { MediaPicker, Microphone } from '@/lib/platform/media/mediaServices';

/** Opens the computer's file dialog. */
export const browserMediaPicker: MediaPicker = {
  pickImages: (options) => expoMediaPicker.pickImages(options),
  async pickVideo(source) {
    // In a browser, expo-image-picker reports seconds where a phone reports milliseconds.
    const files = await expoMediaPicker.pickVideo(source);
    return files.map((file) => ({ ...file, durationS: file.durationS && file.durationS * SECOND_MS }));
  },
};

/** Records from the computer's microphone. */
export const browserMicrophone: Microphone = {
  async startRecording() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => {
      throw new AppError('media/MICROPHONE_DENIED');
    });
    const audioContext = new AudioContext();
    const analyser = audioContext.createAnalyser();
    audioContext.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream);
    const result = new Promise<BlobEvent>((resolve) => recorder.addEventListener('dataavailable', resolve));
    const getDurationS = (): number => Math.min(audioContext.currentTime, MAX_AUDIO_DURATION_S);
    recorder.start();

    return {
      getStatus() {
        const samples = new Float32Array(analyser.fftSize);
        analyser.getFloatTimeDomainData(samples);
        const durationS = getDurationS();
        return {
          durationS,
          level: Math.sqrt(Math.max(0, ...samples)),
          hasEnded: durationS === MAX_AUDIO_DURATION_S,
        };
      },
      async stop() {
        const durationS = getDurationS();
        recorder.stop();
        stream.getTracks().forEach((track) => track.stop());
        await audioContext.close();
        // The container depends on the browser, which detects it again on playback.
        return { uri: URL.createObjectURL((await result).data), contentType: 'audio/mp4', durationS };
      },
    };
  },
};
