import { fireEvent } from '@testing-library/react-native';

import type { AppDriver } from './renderApps';

export async function openFeed(app: AppDriver, tabName: string) {
  await app.pressControl('Community', 'tab');
  await app.pressControl(tabName, 'tab');
}

/** Pulls down the list that shows `title`. */
export function refreshFeed(app: AppDriver, title: string) {
  fireEvent(app.getByText(title), 'refresh');
}
