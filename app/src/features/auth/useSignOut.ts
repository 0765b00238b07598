import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { userDataCleared } from './sessionSlice';

export function useSignOut(): { run(): Promise<void>; isPending: boolean } {
    const dispatch = useAppDispatch();
    const { auth } = useServices();
    return useAsyncAction(async () => {
        await auth.signOut();
        dispatch(userDataCleared());
    });
}
