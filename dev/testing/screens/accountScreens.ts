import { AppError, type ErrorReason } from '@lapel/domain/core/errors';
import { screen } from '@testing-library/react-native';

import { waitForTabUpdate } from './renderApp';

export async function findHome(): ReturnType<typeof screen.findByRole> {
    const button = await screen.findByRole('button', { name: 'Preferences' });
    await waitForTabUpdate();
    return button;
}

export function throwError(reason: ErrorReason): never {
    throw new AppError(reason, `Test failure: ${reason}`);
}
