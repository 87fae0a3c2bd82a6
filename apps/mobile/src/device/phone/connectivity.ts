import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services';

// Left alone, NetInfo on iOS calls a Google address every minute to see whether it answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  onChange: listener =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
