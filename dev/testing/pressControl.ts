import { screen, userEvent } from '@testing-library/react-native';

export async function pressControl(
    role: 'button' | 'checkbox' | 'tab',
    name: string | RegExp,
): Promise<void> {
    await userEvent.press(await screen.findByRole(role, { name }));
}
