import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../services/Connectivity';

export const networkConnectivity: Connectivity = {
    subscribe(listener) {
        const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
        const subscription = addNetworkStateListener(reportState);
        void getNetworkStateAsync().then(reportState);
        return () => subscription.remove();
    },
};
