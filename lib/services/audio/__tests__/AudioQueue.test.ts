import { SimulatedAudioOutput } from '@/dev/simulated/SimulatedAudioOutput';

import { AudioQueue } from '../AudioQueue';

jest.useFakeTimers();

function createQueue() {
  const output = new SimulatedAudioOutput();
  output.finishesImmediately = false;
  const queue = new AudioQueue({ audioOutput: output, errorReporter: { reportError: jest.fn() } });
  return { queue, output };
}

async function finishSounds(output, count) {
  for (let index = 0; index < count; index += 1) {
    await jest.advanceTimersByTimeAsync(0);
    output.finishSound();
  }
  await jest.advanceTimersByTimeAsync(0);
}

test('a sound does not start before the previous one ends', async () => {
  const { queue, output } = createQueue();

  queue.speakText('Hello', 'message');
  queue.playClip('note.m4a');
  await jest.advanceTimersByTimeAsync(1000);

  expect(output.playedUrls).toEqual([]);
});

test('a prompt interrupts a message, which then starts again', async () => {
  const { queue, output } = createQueue();
  queue.speakText('First', 'message');
  queue.speakText('Second', 'message');

  queue.speakText('Turn left.', 'prompt');
  await finishSounds(output, 2);

  expect(output.spokenTexts).toEqual(['First', 'Turn left.', 'First', 'Second']);
});

test('a prompt replaces the pending prompt', async () => {
  const { queue, output } = createQueue();

  ['Turn left.', 'Turn right.', 'Keep left.'].forEach((text) => queue.speakText(text, 'prompt'));
  await finishSounds(output, 2);

  expect(output.spokenTexts).toEqual(['Turn left.', 'Keep left.']);
});

test('nothing plays while playback is paused', async () => {
  const { queue, output } = createQueue();
  queue.pausePlayback();

  queue.speakText('Turn left.', 'prompt');
  await jest.advanceTimersByTimeAsync(1000);

  expect(output.spokenTexts).toEqual([]);
});

test('a prompt that expires during a pause is discarded', async () => {
  const { queue, output } = createQueue();
  const resumePlayback = queue.pausePlayback();
  queue.speakText('Turn left.', 'prompt');
  queue.speakText('Hello', 'message');
  await jest.advanceTimersByTimeAsync(30_000);

  resumePlayback();

  expect(output.spokenTexts).toEqual(['Hello']);
});

test('a sound that fails does not block the queue', async () => {
  const { queue, output } = createQueue();
  jest.spyOn(output, 'playSound').mockRejectedValueOnce(new Error('No speech engine'));
  queue.speakText('First', 'message');

  await queue.speakText('Second', 'message');

  expect(output.spokenTexts).toEqual(['Second']);
});

test('a sound that never ends does not block the queue', async () => {
  const { queue, output } = createQueue();
  queue.speakText('First', 'message');
  queue.speakText('Second', 'message');

  await jest.advanceTimersByTimeAsync(15_000);

  expect(output.spokenTexts).toEqual(['First', 'Second']);
});

test('stopping discards the pending sounds', async () => {
  const { queue, output } = createQueue();
  queue.speakText('First', 'message');
  queue.speakText('Second', 'message');

  queue.stop();
  await finishSounds(output, 1);

  expect(output.spokenTexts).toEqual(['First']);
});
