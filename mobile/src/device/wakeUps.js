import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { apiUrl } from './apiUrl';

// By default NetInfo probes Google, and a yard's own Wi-Fi would look offline.
NetInfo.configure({
  reachabilityUrl: `${apiUrl}/health`,
  reachabilityTest: async (response) => response.status === 200,
});

export const isInFront = () => AppState.currentState !== 'background';

/** Calls back when it is worth trying the server again. It is only a hint, and nothing waits for it. */
export function onWakeUp(listener) {
  let connected = true;
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== connected) listener();
    connected = isConnected;
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
