import { setModeratorRole } from '@/functions/src/moderation/moderatorRole';
import { registerCleanup } from '@/tests/support/cleanup';
import { startPhone } from '@/tests/support/phones';
import { adminContext, createUser } from '@/tests/support/users';

import { subscribeToOpenReports } from '../reports';

let moderator;
let phone;

function readOpenReports() {
  return new Promise((resolve, reject) =>
    registerCleanup(subscribeToOpenReports(phone.services.backend, { onData: resolve, onError: reject })),
  );
}

beforeEach(async () => {
  moderator = await createUser('Lena');
  await setModeratorRole(adminContext, moderator.id, true);
  phone = await startPhone(moderator);
});

test('a revoked moderator reads no report while their ID token still has the claim', async () => {
  await setModeratorRole(adminContext, moderator.id, false);

  await expect(readOpenReports()).rejects.toThrow('common/FORBIDDEN');
});

test('a moderator whose role is granted again reads reports', async () => {
  await setModeratorRole(adminContext, moderator.id, false);

  await setModeratorRole(adminContext, moderator.id, true);

  await expect(readOpenReports()).resolves.toEqual(expect.any(Array));
});
