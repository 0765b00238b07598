import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Connectivity } from '../services/Connectivity';

export const networkConnectivity: Connectivity = {
    subscribe(listener) {
        const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
        const readState = (): void => void getNetworkStateAsync().then(reportState);
        const subscriptions = [
            addNetworkStateListener(reportState),
            // Android reports no network to an app that it restricts in the background, and sends
            // no event when the restriction ends.
            AppState.addEventListener('change', (status) => status === 'active' && readState()),
        ];
        readState();
        return () => subscriptions.forEach((subscription) => subscription.remove());
    },
};
