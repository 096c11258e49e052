// `/` is the preview page. `/?phone=<name>` is one phone, which that page shows in a frame.
import '@expo/metro-runtime';

import './preview.css';

import { getDevServerUrl } from '@/dev/backend/addresses';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { PreviewPage } from './panel/PreviewPage';
import { createBrowserPhone } from './phone/createBrowserPhone';
import { PhoneScreen } from './phone/PhoneScreen';

// Stand-ins for the system fonts of iOS and Android.
for (const family of ['inter', 'roboto']) {
  document.head.append(
    Object.assign(document.createElement('link'), {
      rel: 'stylesheet',
      href: getDevServerUrl(`/fonts/${family}/index.css`),
    }),
  );
}

// A sheet's text input calls this React Native method, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const phoneName = new URLSearchParams(location.search).get('phone');
if (phoneName === null) {
  registerRootComponent(PreviewPage);
} else {
  const phone = createBrowserPhone(phoneName);
  registerRootComponent(() => <PhoneScreen phone={phone} />);
}
