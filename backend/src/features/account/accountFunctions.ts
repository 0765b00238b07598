import { checkSessionContract, deleteAccountContract } from '@lapel/domain/contracts/account';

import { type Callables, createCallable } from '../../core/callable';
import { type AccountDependencies, deleteAccount } from './accountService';

export function createAccountFunctions(dependencies: AccountDependencies): Callables {
    return {
        // The wrapper's refusal is the answer.
        checkSession: createCallable(dependencies, checkSessionContract, { handle: () => ({}) }),
        deleteAccount: createCallable(dependencies, deleteAccountContract, {
            handle: async (_input, { uid }) => {
                await deleteAccount(dependencies, uid);
                return {};
            },
            isDeletedAccountAccepted: true,
        }),
    };
}
