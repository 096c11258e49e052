import { startTeamTrip } from '@/tests/support/team';

test('a burst of fixes updates the roster at most twice a second', async () => {
  const [phone] = (await startTeamTrip(['Theo'])).phones;
  const rosters = new Set();
  phone.session.team.store.subscribe(({ roster }) => rosters.add(roster));
  const startMs = performance.now();

  await phone.gps.remainStationary(30);

  expect(rosters.size).toBeLessThanOrEqual(Math.ceil((performance.now() - startMs) / 500) + 1);
});
