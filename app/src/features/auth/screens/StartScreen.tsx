import type { ReactElement } from 'react';

import { useAppSelector } from '../../../store/hooks';
import { DeletedAccountScreen } from './DeletedAccountScreen';
import { SignInAgainScreen } from './SignInAgainScreen';
import { WelcomeScreen } from './WelcomeScreen';

/** The first screen without a session, which depends on how the last one ended. */
export function StartScreen(): ReactElement {
    const { owner, refusal } = useAppSelector((state) => state.session);
    if (owner === null) {
        return <WelcomeScreen />;
    }
    return refusal === 'accountDeleted' ? (
        <DeletedAccountScreen />
    ) : (
        <SignInAgainScreen email={owner.email} />
    );
}
