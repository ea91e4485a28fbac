import { act, fireEvent, screen } from '@testing-library/react-native';

/** Press the last button named `name`, which is in the topmost sheet or dialog if that has one. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => void fireEvent.press(buttons.at(-1)));
}

/** Type into the field labelled `label`, and wait for the form's validation. */
export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
