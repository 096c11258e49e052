import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_ID } from '@/dev/backend/addresses';
import { adminContext, createUser } from '@/tests/support/users';

import { hasModeratorRole, setModeratorRole } from '@/functions/src/moderation/moderatorRole';

/** The script inherits the addresses of the emulators from `adminContext`. */
function runScript(...args) {
  return promisify(execFile)('node_modules/.bin/tsx', ['functions/scripts/moderator.ts', ...args], {
    env: process.env,
  });
}

test('grants the role by e-mail address', async () => {
  const user = await createUser('Lena');

  await runScript('grant', PROJECT_ID, user.email);

  expect(await hasModeratorRole(adminContext.auth, user.id)).toBe(true);
});

test('revokes the role by uid', async () => {
  const user = await createUser('Lena');
  await setModeratorRole(adminContext, user.id, true);

  await runScript('revoke', PROJECT_ID, user.id);

  expect(await hasModeratorRole(adminContext.auth, user.id)).toBe(false);
});

test('an unknown action fails with the usage', async () => {
  await expect(runScript('promote', PROJECT_ID, 'lena')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});
