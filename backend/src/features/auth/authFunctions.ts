import {
    CODE_COOLDOWN_SECONDS,
    issueCodeContract,
    verifyCodeContract,
} from '@lapel/domain/contracts/auth';

import { type Callables, createPublicCallable } from '../../core/callable';
import { type AuthDependencies, issueCode, verifyCode } from './authService';

export function createAuthFunctions(dependencies: AuthDependencies): Callables {
    return {
        issueCode: createPublicCallable(dependencies, issueCodeContract, {
            handle: async ({ email, language }) => {
                await issueCode(dependencies, email, language);
                return { retryAfterSeconds: CODE_COOLDOWN_SECONDS };
            },
            runtime: { secrets: ['SIGN_IN_CODE_SECRET', 'SMTP_URL'] },
        }),
        verifyCode: createPublicCallable(dependencies, verifyCodeContract, {
            handle: ({ email, code }) => verifyCode(dependencies, email, code),
            runtime: { secrets: ['SIGN_IN_CODE_SECRET'] },
        }),
    };
}
