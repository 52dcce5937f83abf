import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../types';

export const network: NetworkService = {
  subscribe(listener) {
    // The server is often on a LAN without internet, so NetInfo's probe of a Google host is off.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
