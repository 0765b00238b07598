import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressControl(
    role: 'button' | 'checkbox' | 'tab',
    name: string | RegExp,
): Promise<void> {
    await userEvent.press(await screen.findByRole(role, { name }));
}

/** Of several matches, presses the last, which is a sheet's or a dialog's where one is open. */
export async function pressLastControl(name: string | RegExp, role = 'button'): Promise<void> {
    const control = (await screen.findAllByRole(role, { name })).at(-1);
    if (control === undefined) {
        throw new Error(`No ${role} has the name ${name}`);
    }
    await userEvent.press(control);
}

export async function fillField(label: string, text: string): Promise<void> {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
