import { fireEvent, screen } from '@testing-library/react-native';

/** An open sheet's button comes after the screen's button of the same name. */
export async function pressLastButton(name: string | RegExp): Promise<void> {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}
