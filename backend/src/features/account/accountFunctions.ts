import { checkSessionContract, deleteAccountContract } from '@lapel/domain/contracts/account';

import { createCallable, type Callables } from '../../core/callable';
import { deleteAccount, type AccountDependencies } from './accountService';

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
