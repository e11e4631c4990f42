import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types';

// The default reachability check calls a Google server. The app's own requests show whether its server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // `isConnected` is null while the state is unknown, and requests should be attempted then.
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
