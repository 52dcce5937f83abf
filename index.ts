import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createHttpClient } from '@/api/http-client';
import { App } from '@/App';
import { nativeServices } from '@/services/native';
import { useSessionStore } from '@/store/session';

const api = createHttpClient(useSessionStore.getState);

registerRootComponent(() =>
  createElement(App, {
    api,
    services: nativeServices,
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  }),
);
