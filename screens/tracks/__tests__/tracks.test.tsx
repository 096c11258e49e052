import { waitUntil } from '@/dev/simulated/waitUntil';
import { createGroup, readStoredMessages } from '@/tests/support/chats';
import { GPX_TRACK } from '@/tests/support/gpx';
import { longPressMap } from '@/tests/support/map';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { findRegionPlace, findRouteOptions } from '@/tests/support/routePlanning';
import { createRoute, createRoutePlan } from '@/tests/support/routes';
import {
  createManualDraft,
  createRecordedDraft,
  getCoordinateAt,
  TRACK_ORIGIN,
} from '@/tests/support/tracks';
import { getPlaceNames, openTrackEditor, openTracksTab } from '@/tests/support/trackScreens';
import { createUser } from '@/tests/support/users';

async function recordDrive(phone, distanceM) {
  await phone.gps.setPosition(TRACK_ORIGIN);
  const route = createRoute({ line: [TRACK_ORIGIN, getCoordinateAt(5000)] });
  phone.session.guidance.startTrip({ route, plan: createRoutePlan(), isRecording: true });
  await waitUntil(() => phone.gps.store.getState().level === 'navigation');
  await phone.gps.travelAlong([TRACK_ORIGIN, getCoordinateAt(distanceM)], 12);
}

describe('Track save', () => {
  test('asks before saving a short recording', async () => {
    const { phone, app } = await openTracksTab();
    await recordDrive(phone, 60);
    phone.session.guidance.endTrip();

    await app.pressControl('Save track');
    await app.pressControl('Save anyway');

    expect(await app.findByText(/^60 m · 2 places/)).toBeOnTheScreen();
  });

  test('closes without a track when the recording is discarded', async () => {
    const { phone, app } = await openTracksTab();
    await recordDrive(phone, 60);
    phone.session.guidance.endTrip();

    await app.pressControl('Discard');
    await app.pressControl('Discard recording');

    expect(await app.findByText('No tracks yet')).toBeOnTheScreen();
  });

  test('offers the recording of a trip that the user does not resume after a kill', async () => {
    const phone = await startPhone(await createUser('Theo'));
    await recordDrive(phone, 1200);
    const [app] = renderApps(await restartPhone(phone));

    await app.pressControl('End trip');

    expect(await app.findByLabelText('Distance, 1.2 km')).toBeOnTheScreen();
  });
});

test('the user is warned that recording stopped in the background', async () => {
  const { phone, app } = await openTracksTab();
  phone.gps.setPermission('foregroundOnly');
  await phone.session.location.refreshPermission();
  await recordDrive(phone, 60);

  phone.setForeground(false);
  phone.setForeground(true);

  expect(await app.findByText(/^Recording stopped while Flockway was in the background/)).toBeOnTheScreen();
});

test('New track asks before discarding a place from a long press', async () => {
  const { app } = await openTracksTab();
  await app.pressControl('Add a track');
  await app.findByRole('button', { name: 'Add place' });
  await longPressMap(app, await findRegionPlace('Town Hall'));
  await app.findByText('Town Hall');

  await app.pressControl('Back');

  expect(await app.findByText('Discard this track?')).toBeOnTheScreen();
});

describe('GPX', () => {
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

  test('Export hands the track to the share sheet', async () => {
    const { phone, app } = await openTrackEditor(createRecordedDraft());

    await app.pressControl('More options');
    await app.pressControl('Export GPX');

    await waitUntil(() =>
      expect(phone.documents.sharedDocuments).toMatchObject([
        { name: 'River loop.gpx', text: expect.stringContaining('<trkpt') },
      ]),
    );
  });
});

describe('Track editor', () => {
  test('Undo puts a removed place back where it was', async () => {
    const { app } = await openTrackEditor();
    await app.pressControl(/^Place 2,/);
    await app.pressControl('Remove Stop 2');
    await app.findByText(/· 2 places ·/);

    await app.pressControl('Undo');

    await waitUntil(() => expect(getPlaceNames(app)).toEqual(['Stop 1', 'Stop 2', 'Stop 3']));
  });

  test('marks the places that others will not see', async () => {
    const { app } = await openTrackEditor(createRecordedDraft());

    expect(app.getAllByText('Hidden from others')).toHaveLength(2);
  });

  test('a note past the limit is refused and kept in the form', async () => {
    const { app } = await openTrackEditor();
    await app.pressControl(/^Place 1,/);
    await app.pressControl('Edit name and note');

    await app.enterText('Note', 'n'.repeat(2001));
    await app.pressControl('Save');

    expect(await app.findByText('Use at most 2,000 characters. You have 2,001.')).toBeOnTheScreen();
  });

  test('an edit after publishing offers Update', async () => {
    const { app } = await openTrackEditor();
    await app.pressControl('Publish');
    await app.findByText('Published to Community');

    await app.pressControl('River loop');
    await app.enterText('Title', 'Harbour loop');
    await app.pressControl('Save');

    expect(await app.findByRole('button', { name: 'Update' })).toBeOnTheScreen();
  });

  test('sharing a draft publishes it and sends a track card', async () => {
    const { user, app, trackId } = await openTrackEditor();
    const chatId = await createGroup([user, await createUser('Mara')], 'Sunday riders');

    await app.pressControl('Share');
    await app.pressControl('Publish and continue');
    await app.pressControl(/^Sunday riders/);

    await waitUntil(async () =>
      expect(await readStoredMessages(chatId)).toContainEqual(
        expect.objectContaining({ kind: 'track', body: { trackId, title: 'River loop' } }),
      ),
    );
  });

  test('Follow track opens Route preview for a draft', async () => {
    const regionPlaces = await Promise.all(['Old Mill', 'Town Hall'].map(findRegionPlace));
    const places = regionPlaces.map((place, index) => ({
      ...place,
      id: `place-${index}`,
      text: '',
      media: [],
    }));
    const { app } = await openTrackEditor(createManualDraft({ places }));

    await app.pressControl('Follow track');

    await findRouteOptions(app);
    expect(app.getByRole('button', { name: 'Start with team' })).toBeOnTheScreen();
  });

  test('a track that is deleted offline leaves the list at once', async () => {
    const { phone, app } = await openTrackEditor();
    await phone.setOnline(false);

    await app.pressControl('More options');
    await app.pressControl('Delete track');
    await app.pressControl('Delete');

    expect(await app.findByText('No tracks yet')).toBeOnTheScreen();
  });
});
