import { waitUntil } from '@/dev/simulated/waitUntil';
import { createManualDraft } from '@/tests/support/tracks';
import { openTrackEditor } from '@/tests/support/trackScreens';

async function requestDiscard() {
  const { phone, app } = await openTrackEditor(createManualDraft());
  await app.pressControl(/^Place 2/);
  await app.pressControl(/^Add media/);
  await app.pressControl('Record audio');
  await app.pressControl('Start recording');
  await app.pressControl('Discard');
  await app.findByText('Discard this recording?');
  return { microphone: phone.microphone, app };
}

test('a recording continues until its discard is confirmed', async () => {
  const { microphone, app } = await requestDiscard();
  expect(microphone.isRecording).toBe(true);

  await app.pressControl('Discard recording');

  await waitUntil(() => expect(microphone.isRecording).toBe(false));
});
