import { offsetCoordinate } from '@/domain/geo/spherical';
import { startPhone } from '@/tests/support/phones';
import { openRadar, createRandomCoordinate } from '@/tests/support/radar';
import { renderApps } from '@/tests/support/renderApps';
import { createUser } from '@/tests/support/users';

test('two users 200 m apart form a group on Radar once the invitee accepts', async () => {
  const theoPhone = await startPhone(await createUser('Theo'));
  const noorPhone = await startPhone(await createUser('Noor'));
  const position = createRandomCoordinate();
  theoPhone.gps.setPosition(position);
  noorPhone.gps.setPosition(offsetCoordinate(position, 60, 200));
  const [theo, noor] = renderApps(theoPhone, noorPhone);
  await openRadar(noor);
  await openRadar(theo);

  await theo.pressControl('Noor, About 200 m away', 'checkbox');
  await theo.pressControl('Invite 1 to a group');
  await theo.enterText('Group name', 'Ferry queue');
  await theo.pressControl('Send invitation');
  await theo.findByText('1 member');
  await noor.pressControl('Accept invitation to Ferry queue');

  for (const app of [theo, noor]) {
    expect(await app.findByText('2 members')).toBeOnTheScreen();
    await app.pressControl('Back');
    expect(await app.findByRole('button', { name: /^Ferry queue/ })).toBeOnTheScreen();
  }
});
