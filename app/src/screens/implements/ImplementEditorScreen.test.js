import { createTestServices, renderWithServices } from '@drawbar/testing/renderWithServices';
import { createStoreWithImplement, STORED_IMPLEMENT_ID } from '@drawbar/testing/storedImplement';
import { typeText } from '@drawbar/testing/userActions';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ImplementEditorScreen } from './ImplementEditorScreen';

async function renderEditor({ edits, units = 'metric', implementId = STORED_IMPLEMENT_ID } = {}) {
  const services = await createTestServices({
    keyValueStore: await createStoreWithImplement(edits),
    config: { deviceUnits: units },
  });
  const { navigation } = renderWithServices(ImplementEditorScreen, {
    services,
    routeName: 'ImplementEditor',
    params: { implementId },
  });
  return {
    services,
    navigation,
    getImplement: () => services.implementRegistry.getImplement(implementId),
  };
}

/** By text, because a query by role takes several times as long on this large form. */
const pressText = (text) => act(async () => fireEvent.press(screen.getAllByText(text)[0]));
const saveForm = () => pressText('Save');

test('saves a decimal comma and returns to the list', async () => {
  const { getImplement, navigation } = await renderEditor();
  await typeText('On delay', '1,25');
  await saveForm();
  expect(getImplement()).toMatchObject({ onDelayS: 1.25, onDelaySource: 'operator' });
  expect(navigation.getCurrentRoute().name).toBe('Implements');
});

test('redraws the implement while a width is typed', async () => {
  await renderEditor();
  const drawing = screen.getByLabelText('Scale drawing, working width 12 m');
  fireEvent(drawing, 'layout', { nativeEvent: { layout: { width: 390, height: 210 } } });
  await typeText('Section 2', '6');
  expect(screen.getByLabelText('Scale drawing, working width 14 m')).toBeOnTheScreen();
});

test.each([
  ['Section 1', '0', 'Enter 0.01 to 100 m'],
  ['Off delay', 'fast', 'Enter a number, such as 1.5'],
  ['Herbicide', '-1', 'Enter a realistic rate of 0 or more'],
])('explains why %s cannot be %s', async (label, text, expectedMessage) => {
  const { navigation } = await renderEditor();
  await typeText(label, text);
  await saveForm();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('ImplementEditor');
});

test('stores an offset to the left as a negative one', async () => {
  const { getImplement } = await renderEditor();
  await typeText('Antenna offset', '0.3');
  await pressText('Left');
  await saveForm();
  expect(getImplement().hitchToAntenna).toEqual({ x: 1.5, y: -0.3 });
});

test('moves the boom and the antenna to the other side for a front hitch', async () => {
  const { getImplement } = await renderEditor();
  await pressText('Front');
  await saveForm();
  expect(getImplement()).toMatchObject({
    mounting: 'front',
    offsetXM: 6,
    hitchToAntenna: { x: -3.5 },
  });
});

test('changes nothing when an untouched form is saved in imperial units', async () => {
  const { getImplement } = await renderEditor({ units: 'imperial' });
  const implement = getImplement();
  await saveForm();
  expect(getImplement()).toBe(implement);
});

test('follows a change of an untouched value and keeps what was typed', async () => {
  const { services, getImplement } = await renderEditor();
  await typeText('Overlap', '80');
  await act(() =>
    services.implementRegistry.updateImplement(STORED_IMPLEMENT_ID, { sectionWidthsM: [2, 2, 2] }),
  );
  await saveForm();
  expect(getImplement()).toMatchObject({ overlapPct: 80, workingWidthM: 6 });
});

test('shows the counters that the implement reports, and no others', async () => {
  const { services } = await renderEditor();
  services.implementRegistry.getReportedTotals = () => ({
    areaHa: 12.5,
    distanceM: null,
    timeS: 3900,
    products: [],
  });
  act(() => services.device.clock.advance(1000));
  expect(screen.getByText('12.5 ha')).toBeOnTheScreen();
  expect(screen.queryByText('Distance')).toBeNull();
});

test('restores a value that was typed', async () => {
  await renderEditor();
  await typeText('Overlap', '80');
  await pressText('Restore original values');
  expect(screen.getByLabelText('Overlap')).toHaveDisplayValue('50');
});

test('restores the values of the implement', async () => {
  const { getImplement } = await renderEditor({
    edits: { label: 'Old', onDelayS: 2, sectionWidthsM: [1, 1, 1] },
  });
  await pressText('Restore original values');
  await saveForm();
  expect(getImplement()).toMatchObject({
    label: 'Sprayer',
    onDelaySource: 'implement',
    workingWidthM: 12,
  });
});

test('keeps the typed values when saving fails', async () => {
  const { services } = await renderEditor();
  services.device.keyValueStore.beforeWrite = () => {
    throw new Error('The disk is full');
  };
  await typeText('Overlap', '80');
  await saveForm();
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Overlap')).toHaveDisplayValue('80');
});

test('removes an offline implement after a confirmation', async () => {
  const { getImplement } = await renderEditor();
  await pressText('Remove implement');
  await pressText('Remove');
  expect(getImplement()).toBeNull();
});

test('says so when the implement is unknown', async () => {
  await renderEditor({ implementId: '0000000000000001' });
  expect(screen.getByText('Implement not found')).toBeOnTheScreen();
});
