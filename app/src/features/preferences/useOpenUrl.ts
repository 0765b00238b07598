import { Linking } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Returns a function that opens `url` in the browser, or shows why it cannot. */
export function useOpenUrl(): (url: string) => void {
    return useAsyncAction((url: string) => Linking.openURL(url)).run;
}
