import { waitUntil } from '@/dev/simulated/waitUntil';

import { startPhone } from './phones';
import { createServerTrack } from './tracks';
import { adminContext, createUser } from './users';

/** Starts `phoneCount` phones of one new user, and waits until each has downloaded the user's track. */
export async function startPhonesWithTrack(phoneCount) {
  const user = await createUser('Theo');
  const trackId = await createServerTrack(adminContext, user.id);
  const phones = await Promise.all(Array.from({ length: phoneCount }, () => startPhone(user)));
  await Promise.all(
    phones.map((phone) => waitUntil(() => phone.session.trackSync.store.getState().isUpToDate)),
  );
  return { user, trackId, phone: phones[0], otherPhone: phones[1] };
}

export function editTrack(phone, trackId, changes) {
  return phone.session.tracks.editTrack(trackId, (content) => ({ ...content, ...changes }));
}
