import { createDependencies } from '@lapel/backend/src/createDependencies';
import { createFunctions } from '@lapel/backend/src/createFunctions';

import { fakeReceiptVerifier } from '../fakes/fakeReceiptVerifier';

export = createFunctions({
    ...createDependencies(),
    receiptVerifier: fakeReceiptVerifier,
});
