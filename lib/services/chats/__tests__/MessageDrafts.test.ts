import { restartPhone, startPhone } from '@/tests/support/phones';
import { createUser } from '@/tests/support/users';

let phone;

beforeEach(async () => {
  phone = await startPhone(await createUser('Theo'));
  phone.session.messageDrafts.setDraft('coast', 'See you at');
});

test('a draft persists across a restart', async () => {
  const restartedPhone = await restartPhone(phone, { isOnline: false });

  expect(restartedPhone.session.messageDrafts.store.getState()).toEqual({ coast: 'See you at' });
});

test('the next user of the phone has no draft of the first', async () => {
  await phone.signIn((await createUser('Mara')).id);

  expect(phone.session.messageDrafts.store.getState()).toEqual({});
});
