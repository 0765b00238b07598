import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs `effect` on mount, when its identity changes, and each time the app returns to the front. */
export function useForegroundEffect(effect: () => void): void {
    useEffect(() => {
        effect();
        const subscription = AppState.addEventListener('change', (status) => {
            if (status === 'active') {
                effect();
            }
        });
        return () => subscription.remove();
    }, [effect]);
}
