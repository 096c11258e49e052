import { SimulatedPushService } from '@/dev/simulated/SimulatedPushService';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { fetchTokenOwnerId, waitForPushRegistration } from '@/tests/support/push';
import { createUser } from '@/tests/support/users';

let theo, phone;

beforeEach(async () => {
  theo = await createUser('Theo');
  phone = await startPhone(null);
});

async function waitForTokenOwnerId(registeringPhone = phone) {
  await waitForPushRegistration(registeringPhone);
  return fetchTokenOwnerId(registeringPhone.pushService.token);
}

function createChatData(recipient, chatId = 'coast') {
  return { recipientId: recipient.id, target: { kind: 'chat', chatId } };
}

test('a signed-out launch revokes the token that an offline sign-out has left', async () => {
  const pushService = new SimulatedPushService(phone.permissions);
  const { token } = pushService;

  await startPhone(null, { pushService });

  await waitUntil(() => expect(pushService.token).not.toBe(token));
});

describe('without the notification permission', () => {
  beforeEach(async () => {
    phone.permissions.store.setState({ notifications: 'undetermined' });
    await phone.signIn(theo.id);
  });

  test('accepting the prompt registers the phone', async () => {
    await phone.session.push.requestPermissionOnce();

    expect(await waitForTokenOwnerId()).toBe(theo.id);
  });

  test('returning from the settings with the permission registers the phone', async () => {
    phone.setForeground(false);
    phone.permissions.store.setState({ notifications: 'granted' });

    phone.setForeground(true);

    expect(await waitForTokenOwnerId()).toBe(theo.id);
  });

  test('a refused prompt is not repeated', async () => {
    const requestPermission = jest
      .spyOn(phone.permissions, 'requestPermission')
      .mockResolvedValue('undetermined');

    await phone.session.push.requestPermissionOnce();
    await phone.session.push.requestPermissionOnce();

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('on a registered phone', () => {
  beforeEach(async () => {
    await phone.signIn(theo.id);
    await waitForPushRegistration(phone);
  });

  test('a rotated token is registered', async () => {
    phone.pushService.rotateToken();

    expect(await waitForTokenOwnerId()).toBe(theo.id);
  });

  test('an offline launch registers on reconnection', async () => {
    const restartedPhone = await restartPhone(phone, { isOnline: false });

    await restartedPhone.setOnline(true);

    expect(await waitForTokenOwnerId(restartedPhone)).toBe(theo.id);
  });

  test('signing out removes the token from the server', async () => {
    const { token } = phone.pushService;

    await phone.runtime.signOut();

    await waitUntil(async () => expect(await fetchTokenOwnerId(token)).toBeNull());
  });

  test('a token that could not be revoked at an offline sign-out is revoked on reconnection', async () => {
    const { token } = phone.pushService;
    jest.spyOn(phone.pushService, 'unregister').mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    await phone.setOnline(false);
    await phone.runtime.signOut();

    await phone.setOnline(true);

    expect(phone.pushService.token).not.toBe(token);
  });

  test('reconnecting while signed in does not revoke the token', async () => {
    const { token } = phone.pushService;
    await phone.setOnline(false);

    await phone.setOnline(true);

    expect(phone.pushService.token).toBe(token);
  });

  test('only the open chat shows no banner', () => {
    phone.session.push.setOpenChatId('coast');

    const results = ['coast', 'sunday'].map((chatId) =>
      phone.pushService.showsBanner(createChatData(theo, chatId)),
    );

    expect(results).toEqual([false, true]);
  });

  test('a tap with malformed data opens nothing', () => {
    const listener = jest.fn();
    phone.session.push.subscribeToOpenedTargets(listener);

    phone.pushService.openNotification(createChatData(theo, '../users'));

    expect(listener).not.toHaveBeenCalled();
  });

  describe('after another user has signed in', () => {
    beforeEach(async () => phone.signIn((await createUser('Mara')).id));

    test('a notification for the first user shows no banner', () => {
      expect(phone.pushService.showsBanner(createChatData(theo))).toBe(false);
    });

    test('a tap on a notification for the first user opens nothing', () => {
      const listener = jest.fn();
      phone.session.push.subscribeToOpenedTargets(listener);

      phone.pushService.openNotification(createChatData(theo));

      expect(listener).not.toHaveBeenCalled();
    });
  });
});
