import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';

export function useAuthTasks(): void {
    const { auth } = useServices();
    const isRevoked = useAppSelector((state) => state.session.refusal === 'sessionRevoked');
    useEffect(() => {
        // Firebase still holds the refused token, and would not report the same uid signing in.
        if (isRevoked) {
            auth.signOut().catch(console.warn);
        }
    }, [auth, isRevoked]);
}
