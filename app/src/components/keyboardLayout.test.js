import { createTestServices, renderWithServices } from '@drawbar/testing/renderWithServices';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { AppButton } from './AppButton';
import { ConfirmDialog } from './dialogs/ConfirmDialog';
import { TextPromptDialog } from './dialogs/TextPromptDialog';
import { TextField } from './forms/TextField';
import { Screen } from './Screen';

const LANDSCAPE_KEYBOARD_TOP = 150;
const PORTRAIT_KEYBOARD_TOP = 500;

function emitKeyboardEvents(suffix, screenY) {
  act(() => {
    for (const prefix of ['keyboardWill', 'keyboardDid'])
      DeviceEventEmitter.emit(prefix + suffix, { endCoordinates: { screenY } });
  });
}

async function renderScreen(Component) {
  renderWithServices(Component, { services: await createTestServices(), routeName: 'Fields' });
  await act(async () => undefined);
}

const FormScreen = () => (
  <Screen title="Form" footer={<AppButton label="Save" />}>
    <TextField label="Name" />
  </Screen>
);
const PromptScreen = () => <TextPromptDialog title="Rename" label="Name" />;

afterEach(() => emitKeyboardEvents('Hide'));

test('a form keeps its footer above the keyboard in portrait', async () => {
  await renderScreen(FormScreen);
  emitKeyboardEvents('Show', PORTRAIT_KEYBOARD_TOP);
  expect(screen.getByRole('button', { name: 'Save' })).toBeTruthy();
});

test('in landscape, the header and footer of a form make way for the edited field', async () => {
  await renderScreen(FormScreen);
  const input = screen.getByLabelText('Name');
  emitKeyboardEvents('Show', LANDSCAPE_KEYBOARD_TOP);
  expect(screen.queryAllByText(/Form|Save/)).toEqual([]);
  expect(screen.getByLabelText('Name')).toBe(input);
});

test('in landscape, a prompt hides its title and keeps its actions', async () => {
  await renderScreen(PromptScreen);
  emitKeyboardEvents('Show', LANDSCAPE_KEYBOARD_TOP);
  expect(screen.queryByRole('heading')).toBeNull();
  expect(screen.getByRole('button', { name: 'Save' })).toBeTruthy();
});

test('a prompt that opens under a visible keyboard adapts to it', async () => {
  emitKeyboardEvents('Show', LANDSCAPE_KEYBOARD_TOP);
  await renderScreen(PromptScreen);
  expect(screen.getByLabelText('Name')).toBeTruthy();
  expect(screen.queryByRole('heading')).toBeNull();
});

test('a dialog dismisses the keyboard of the screen beneath', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderScreen(() => <ConfirmDialog title="Delete?" confirmLabel="Delete" />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});
