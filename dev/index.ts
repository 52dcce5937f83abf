import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { createHttpClient } from '@/api/http-client';
import { App } from '@/App';
import { ROUTES } from '@/navigation/features';
import { useSessionStore } from '@/store/session';

import { createBrowserServices } from './browser/browser-services';
import { installFontScale } from './browser/font-scale';
import { FakeDevice } from './stand-ins/fake-device';

// BottomSheetTextInput calls this, which react-native-web has only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// Hides inactive tabs, as a phone does.
enableScreens();

installFontScale();

window.routeNames = ROUTES.map(({ name }) => name);
window.fakeDevice = new FakeDevice({
  // A token belongs to one session, so two previews must not share one.
  pushToken: { platform: 'android', token: `preview-${Math.random()}` },
  ...window.previewSettings?.device,
});

const appProps = {
  api: createHttpClient(useSessionStore.getState),
  services: createBrowserServices(window.fakeDevice),
  defaultServerUrl: window.previewSettings?.serverUrl ?? process.env.EXPO_PUBLIC_SERVER_URL,
};

registerRootComponent(() => createElement(App, appProps));
