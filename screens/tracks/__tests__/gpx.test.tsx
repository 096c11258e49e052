import { waitUntil } from '@/dev/simulated/waitUntil';
import { GPX_TRACK } from '@/tests/support/gpx';
import { createRecordedDraft } from '@/tests/support/tracks';
import { openTrackEditor, openTracksTab } from '@/tests/support/trackScreens';

test('an imported file opens in the editor', async () => {
  const { phone, app } = await openTracksTab();
  phone.documents.queueDocument('ride.gpx', GPX_TRACK);

  await app.pressControl('Import GPX');

  expect(await app.findByRole('button', { name: 'Pass road' })).toBeOnTheScreen();
});

test('an unusable file gets a message that names the cause', async () => {
  const { phone, app } = await openTracksTab();
  phone.documents.queueDocument('ride.gpx', '<gpx></gpx>');

  await app.pressControl('Import GPX');

  expect(await app.findByText('This GPX file has no track, route or waypoints.')).toBeOnTheScreen();
});

test('Export passes the track to the share sheet', async () => {
  const { phone, app } = await openTrackEditor(createRecordedDraft());

  await app.pressControl('More options');
  await app.pressControl('Export GPX');

  await waitUntil(() =>
    expect(phone.documents.sharedDocuments).toMatchObject([
      { name: 'River loop.gpx', text: expect.stringContaining('<trkpt') },
    ]),
  );
});
