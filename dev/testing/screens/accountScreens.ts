import { AppError, type ErrorReason } from '@lapel/domain/core/errors';
import { screen } from '@testing-library/react-native';

export function findHome(): ReturnType<typeof screen.findByRole> {
    return screen.findByRole('button', { name: 'Preferences' });
}

export function throwError(reason: ErrorReason): never {
    throw new AppError(reason, `Test failure: ${reason}`);
}
