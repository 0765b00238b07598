import { waitFor } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { networkConnectivity } from './networkConnectivity';

jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(),
    getNetworkStateAsync: jest.fn(),
}));

it('reports a network that returned without an event while the app was in the background', async () => {
    const listener = jest.fn();
    jest.mocked(getNetworkStateAsync)
        .mockResolvedValueOnce({ isConnected: false })
        .mockResolvedValueOnce({ isConnected: true });
    networkConnectivity.subscribe(listener);

    jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');

    await waitFor(() => expect(listener.mock.calls).toEqual([[false], [true]]));
});
