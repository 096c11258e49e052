import { startPhone } from './phones';
import { type AppDriver, renderApps } from './renderApps';
import { createManualDraft, createPhoneTrack } from './tracks';
import { createUser } from './users';

/** Starts the app of a new user on the Tracks tab. */
export async function openTracksTab() {
  const user = await createUser('Theo');
  const phone = await startPhone(user);
  const [app] = renderApps(phone);
  await app.pressControl('Tracks', 'tab');
  return { user, phone, app };
}

/** Starts the app of a new user in the editor of `draft`. */
export async function openTrackEditor(draft = createManualDraft()) {
  const { user, phone, app } = await openTracksTab();
  const trackId = await createPhoneTrack(phone, draft);
  await app.pressControl(new RegExp(`^${draft.content.title},`));
  await app.findByRole('button', { name: 'Follow track' });
  return { user, phone, app, trackId };
}

export function getPlaceNames(app: AppDriver): string[] {
  return app
    .getAllByLabelText(/^Place \d+,/)
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(', ')[1]);
}
