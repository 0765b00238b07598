import { AppError, type ErrorReason } from '@lapel/domain/core/errors';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Of several matches, presses the last, which is a dialog's where one is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
    const buttons = await screen.findAllByRole('button', { name });
    await userEvent.press(buttons.at(-1) ?? screen.getByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function findHome(): ReturnType<typeof screen.findByRole> {
    return screen.findByRole('button', { name: 'Preferences' });
}

export function throwError(reason: ErrorReason): never {
    throw new AppError(reason, `Test failure: ${reason}`);
}
