import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control and flushes updates, without waiting for the request that it may start. */
export async function pressControl(role, name, container = screen) {
  await act(async () => {
    fireEvent.press(container.getByRole(role, { name }));
  });
}

export const pressButton = (name, container) => pressControl('button', name, container);

/** Replaces the text of the input with `label`. */
export async function typeText(label, text) {
  await act(async () => {
    fireEvent.changeText(screen.getByLabelText(label), text);
  });
}
