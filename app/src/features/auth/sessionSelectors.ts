import type { RootState } from '../../store/rootReducer';

export function selectCanReachServer(state: RootState): boolean {
    return state.device.isOnline && state.session.status === 'signedIn';
}
