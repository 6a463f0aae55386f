import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { System } from './system';

export const onNetworkChange: System['onNetworkChange'] = (listener) => {
  const report = ({ isConnected }: NetworkState) => listener(isConnected !== false);
  const look = () => getNetworkStateAsync().then(report, () => report({}));
  void look();
  const subscriptions = [
    addNetworkStateListener(report),
    // Android denies a dozing app its network, and sends no event when it gives it back.
    AppState.addEventListener('change', (state) => state === 'active' && look()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
