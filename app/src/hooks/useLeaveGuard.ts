import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { type Question, useConfirm } from '../components/core/ConfirmProvider';

/** Asks `question` before the screen is left. Call the returned function to leave without it. */
export function useLeaveGuard(isActive: boolean, question: Question): () => void {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const isLeavingAllowed = useRef(false);

    usePreventRemove(isActive, async ({ data }) => {
        if (isLeavingAllowed.current || (await confirm(question))) {
            navigation.dispatch(data.action);
        }
    });

    return useCallback(() => {
        isLeavingAllowed.current = true;
    }, []);
}
