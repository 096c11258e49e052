import { fireEvent } from '@testing-library/react-native';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { createManualDraft } from '@/tests/support/tracks';
import { openTrackEditor } from '@/tests/support/trackScreens';

test('a published track shows in Community with its reordered places and playable media', async () => {
  const title = `Loop ${crypto.randomUUID()}`;
  const { phone, app } = await openTrackEditor(createManualDraft({ title }));

  await app.pressControl(/^Place 2, Stop 2/);
  await app.pressControl(/^Add media/);
  await app.pressControl('Choose photos');
  await app.findByRole('button', { name: 'Photo 1 of 1' });
  await app.pressControl(/^Add media/);
  await app.pressControl('Record audio');
  phone.microphone.durationS = 30;
  await app.pressControl('Start recording');
  await app.pressControl('Stop and save');
  const place = await app.findByRole('button', { name: 'Place 2, Stop 2, 1 photo · Audio' });
  fireEvent(place, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  await app.findByRole('button', { name: /^Place 1, Stop 2/ });
  await app.pressControl('Publish');
  await app.findByText('Published to Community');

  await app.pressControl('Back');
  await app.pressControl('Community', 'tab');
  await app.pressControl('Published tracks', 'tab');
  await app.pressControl(title);
  await app.pressControl('Play audio, 0:30');

  expect(app.getAllByText(/^Stop \d$/).map(({ props }) => props.children)).toEqual([
    'Stop 2',
    'Stop 1',
    'Stop 3',
  ]);
  expect(app.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  await waitUntil(() =>
    expect(phone.services.clipPlayer.store.getState().playback).toMatchObject({
      status: 'playing',
      uri: expect.stringContaining(phone.services.mediaStore.baseUrl),
    }),
  );
});
