import { waitForFields } from '@/tests/support/community';
import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { adminContext, createUser } from '@/tests/support/users';

test('Profile setup saves the photo when it is retried after a failed upload', async () => {
  const user = await createUser('');
  const phone = await startPhone(user);
  const [app] = renderApps(phone);
  phone.uploadFaults.setState({ shouldFail: true });
  await app.enterText('Nickname', 'Mara');
  await app.pressControl('Add a photo');
  await app.pressControl('Choose a photo');
  await app.findByLabelText('Change photo');
  await app.pressControl('Continue');
  await app.findByText(/^The upload didn’t finish/);
  phone.uploadFaults.setState({ shouldFail: false });

  await app.pressControl('Continue');

  await waitForFields(adminContext, `users/${user.id}`, {
    nickname: 'Mara',
    avatarUrl: expect.stringMatching(/\.jpg$/),
  });
});
