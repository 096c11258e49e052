import { startPhone } from './phones';
import { renderApps } from './renderApps';
import { createUser } from './users';

/** Starts the app of `user`, by default a new one, on the Me tab. */
export async function openMeTab(user?) {
  user ??= await createUser('Theo');
  const phone = await startPhone(user);
  const [app] = renderApps(phone);
  await app.pressControl(/^Me/, 'tab');
  return { user, phone, app };
}
