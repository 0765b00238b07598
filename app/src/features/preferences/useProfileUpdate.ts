import type { Profile } from '@lapel/domain/profile/profile';

import { useAppDispatch } from '../../store/hooks';
import { updateProfile } from '../sync/syncThunks';

export function useProfileUpdate(): (fields: Partial<Profile>) => void {
    const dispatch = useAppDispatch();
    return (fields) => dispatch(updateProfile(fields));
}
