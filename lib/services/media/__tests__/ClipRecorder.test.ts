import { waitUntil } from '@/dev/simulated/waitUntil';
import { registerCleanup } from '@/tests/support/cleanup';
import { SAMPLE_FILES } from '@/tests/support/media';
import { createMediaContext } from '@/tests/support/mediaContext';

import { ClipRecorder } from '../ClipRecorder';

function createRecorder() {
  const context = createMediaContext();
  const resumePlayback = jest.fn();
  const recorder = new ClipRecorder(context, { audioQueue: { pausePlayback: () => resumePlayback } });
  registerCleanup(() => recorder.cancelRecording());
  return { recorder, microphone: context.microphone, resumePlayback };
}

test('a recording has its duration and a waveform', async () => {
  const { recorder, microphone } = createRecorder();
  microphone.durationS = 30;
  await recorder.startRecording();

  const media = await recorder.stopRecording();

  expect(media).toMatchObject({ kind: 'audio', durationS: 30, waveform: expect.stringMatching(/^\d{32}$/) });
});

test('spoken prompts resume only after the recording', async () => {
  const { recorder, resumePlayback } = createRecorder();
  await recorder.startRecording();
  expect(resumePlayback).not.toHaveBeenCalled();

  await recorder.stopRecording();

  expect(resumePlayback).toHaveBeenCalledTimes(1);
});

test('spoken prompts resume when the microphone is denied', async () => {
  const { recorder, microphone, resumePlayback } = createRecorder();
  microphone.isDenied = true;

  await expect(recorder.startRecording()).rejects.toThrow('media/MICROPHONE_DENIED');

  expect(resumePlayback).toHaveBeenCalledTimes(1);
});

test('cancelling while the start is pending releases the microphone', async () => {
  const { recorder, microphone } = createRecorder();

  await Promise.all([recorder.startRecording(), recorder.cancelRecording()]);

  expect(microphone.isRecording).toBe(false);
});

test('a recording of 0.1 s yields no clip', async () => {
  const { recorder, microphone } = createRecorder();
  const status = { durationS: 0.1, level: 0, hasEnded: false };
  microphone.startRecording = async () => ({
    getStatus: () => status,
    stop: async () => ({ ...SAMPLE_FILES.audio, durationS: 0.1 }),
  });
  await recorder.startRecording();

  await expect(recorder.stopRecording()).resolves.toBeNull();
});

test('a second stop yields no second clip', async () => {
  const { recorder } = createRecorder();
  await recorder.startRecording();

  const [, secondClip] = await Promise.all([recorder.stopRecording(), recorder.stopRecording()]);

  expect(secondClip).toBeNull();
});

test('a recording that ends at the limit yields a clip', async () => {
  const { recorder, microphone } = createRecorder();
  microphone.durationS = 400;
  await recorder.startRecording();

  await waitUntil(() => recorder.store.getState().hasEnded);

  await expect(recorder.stopRecording()).resolves.toHaveProperty('durationS', 300);
});
