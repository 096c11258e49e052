import { cleanup, fireEvent, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '@/App';
import { fakeMapProvider } from '@/dev/map/fakeMapProvider';
import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';

import { registerCleanup } from './cleanup';

function createAppDriver(container) {
  const queries = within(container);
  return {
    ...queries,
    /** Waits for an enabled control with the accessible `name`, then presses it. */
    async pressControl(name: string | RegExp, role = 'button') {
      fireEvent.press(await queries.findByRole(role, { name, disabled: false }));
    },
    /** Waits for the input with `label`, then replaces its text. */
    async enterText(label: string | RegExp, text: string) {
      fireEvent.changeText(await queries.findByLabelText(label), text);
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Renders the app of each phone, and returns queries and actions scoped to each. Call it once per test. */
export function renderApps(...phones: SimulatedPhone[]): AppDriver[] {
  // One tree holds every app, because Testing Library drops events on a tree that is not the latest.
  render(
    <View>
      {phones.map((phone, index) => (
        <View key={index} testID="app">
          <App runtime={phone.runtime} mapProvider={fakeMapProvider} />
        </View>
      ))}
    </View>,
  );
  registerCleanup(cleanup);
  // Listeners update the apps at any time, so React schedules its own work as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return screen.getAllByTestId('app').map(createAppDriver);
}
