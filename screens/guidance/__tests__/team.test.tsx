import { AccessibilityInfo } from 'react-native';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { getCameraMove } from '@/tests/support/map';
import { renderApps } from '@/tests/support/renderApps';
import { pickPlace } from '@/tests/support/routePlanning';
import { findTeamMember, getTeamState, skipToDestination, startTeamTrip } from '@/tests/support/team';

async function openNavigation(phone) {
  const [app] = renderApps(phone);
  await app.pressControl('Return to navigation');
  return app;
}

describe('the leader', () => {
  test('is told who is still travelling before ending the trip', async () => {
    const {
      users,
      phones: [theo, mara],
    } = await startTeamTrip(['Theo', 'Mara', 'Jonas']);
    await skipToDestination(mara);
    await waitUntil(() => findTeamMember(theo, users[1]).status === 'arrived');
    const app = await openNavigation(theo);

    await app.pressControl('End navigation');

    expect(await app.findByText(/^Jonas is still travelling/)).toBeOnTheScreen();
  });

  test('ends the trip for all without ending their own navigation', async () => {
    const {
      phones: [theo, mara],
    } = await startTeamTrip();
    const app = await openNavigation(theo);

    await app.pressControl('Team, 2 members');
    await app.pressControl('End for all');
    await app.findByText('End the trip for everyone?');
    await app.pressControl('End for all');

    await waitUntil(() => getTeamState(mara).session === null);
    expect(await app.findByLabelText('End navigation')).toBeOnTheScreen();
  });

  test('regroups where a teammate has stopped', async () => {
    const {
      phones: [theo],
    } = await startTeamTrip();
    await theo.movement.skipAhead(500);
    const app = await openNavigation(theo);

    await app.pressControl('Team, 2 members');
    await app.findByLabelText(/^Mara, Stopped, 500 m behind/);
    await app.pressControl('Regroup');
    await app.pressControl('Where Mara has stopped');

    expect(await app.findByText('1 of 2 there')).toBeOnTheScreen();
  });

  test('changes the destination', async () => {
    const {
      phones: [theo, mara],
    } = await startTeamTrip();
    const app = await openNavigation(theo);

    await app.pressControl('Team, 2 members');
    await app.pressControl('Change destination');
    await pickPlace(app, 'Summit Viewpoint', 'Send the team here');

    await waitUntil(() => expect(getTeamState(mara).session.routeDestination.name).toBe('Summit Viewpoint'));
  });
});

test('Show team stops the camera from following and offers Recentre', async () => {
  const app = await openNavigation((await startTeamTrip()).phones[0]);

  await app.pressControl('Show team');

  expect(await app.findByText('Recentre')).toBeOnTheScreen();
  expect(getCameraMove(app)).toMatchObject({ pitchDeg: 0, headingDeg: 0 });
});

test('while muted, an alert is announced to the screen reader', async () => {
  const [phone] = (await startTeamTrip(['Theo'])).phones;
  await phone.session.settings.updateSettings({ isVoiceEnabled: false });
  const app = await openNavigation(phone);
  await app.findByLabelText('End navigation');

  phone.session.teamAnnouncer.announceAlert({ kind: 'regroupSet', placeName: 'Harbour Fuel' });

  await waitUntil(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'The team is regrouping at Harbour Fuel.',
    ),
  );
});
