import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { ConfirmationProvider, useConfirmation } from '@/contexts/ConfirmationContext';
import { OverlayProvider } from '@/contexts/OverlayContext';
import { i18n } from '@/locales';

import { Button } from '../Button';
import { Sheet } from '../Sheet';

const DIALOG = { title: 'Delete this?', message: 'It cannot be restored.', confirmLabel: 'Yes' };

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ConfirmationProvider>
        <OverlayProvider>{children}</OverlayProvider>
      </ConfirmationProvider>
    </I18nextProvider>
  );
}

function ExampleScreen({ isSheetOpen = false, onCloseSheet = () => {} }) {
  const requestConfirmation = useConfirmation();
  return (
    <>
      <Button label="Delete" onPress={() => void requestConfirmation(DIALOG)} />
      <Sheet isOpen={isSheetOpen} onClose={onCloseSheet}>
        <Button label="Delete from the sheet" onPress={() => void requestConfirmation(DIALOG)} />
      </Sheet>
    </>
  );
}

function isScreenHiddenFromTalkBack() {
  return screen.UNSAFE_queryAllByProps({ importantForAccessibility: 'no-hide-descendants' }).length > 0;
}

afterEach(() => jest.restoreAllMocks());

test('an open sheet hides the screen from TalkBack', () => {
  render(<ExampleScreen isSheetOpen />, { wrapper: Providers });

  expect(isScreenHiddenFromTalkBack()).toBe(true);
});

test('closing a sheet returns the screen to TalkBack', () => {
  render(<ExampleScreen isSheetOpen />, { wrapper: Providers });

  screen.rerender(<ExampleScreen />);

  expect(isScreenHiddenFromTalkBack()).toBe(false);
});

test('a dialog hides the screen from TalkBack', () => {
  render(<ExampleScreen />, { wrapper: Providers });

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(isScreenHiddenFromTalkBack()).toBe(true);
});

test('the Android back button closes a dialog before the re-rendered sheet under it', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  render(<ExampleScreen isSheetOpen />, { wrapper: Providers });
  fireEvent.press(screen.getByRole('button', { name: 'Delete from the sheet' }));
  screen.rerender(<ExampleScreen isSheetOpen onCloseSheet={() => {}} />);

  const [, newestListener] = addListener.mock.lastCall;
  act(() => void newestListener());

  expect(screen.queryByText(DIALOG.title)).toBeNull();
});
