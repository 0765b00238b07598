import { useNavigation } from '@react-navigation/native';

import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useAppDispatch } from '../../../store/hooks';
import { assertRequestAllowed } from '../requestThunks';

/**
 * Returns a function that opens the result screen for a request, or else the paywall or the
 * consent explanation. It returns whether the request was made.
 */
export function useOpenRequest(): (text: string, pinnedIds?: string[]) => boolean {
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const handleError = useErrorHandler();
    return (text, pinnedIds) => {
        try {
            dispatch(assertRequestAllowed());
        } catch (error) {
            handleError(error);
            return false;
        }
        navigation.navigate('OutfitResult', { text, pinnedIds });
        return true;
    };
}
