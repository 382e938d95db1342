import { createSquare } from '@drawbar/testing/fieldFixtures';
import { createMemoryRecordStore } from '@drawbar/testing/memoryAdapters';
import { createTestServices, renderWithServices } from '@drawbar/testing/renderWithServices';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { offsetPosition } from '../../domain/geometry/localProjection';
import { createFieldRecord } from '../../domain/fields/createFieldRecord';
import { createFieldRepository } from '../../storage/fieldRepository';
import { FieldDetailScreen } from './FieldDetailScreen';
import { FieldEditorScreen } from './FieldEditorScreen';
import { FieldsScreen } from './FieldsScreen';
import { PrescriptionEditorScreen } from './PrescriptionEditorScreen';

const pressLastButton = (name) =>
  act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));

async function createFarm(...names) {
  const services = await createTestServices();
  for (const name of names)
    await services.fields.createField({ name, boundary: createSquare(200) });
  return { services, fieldId: services.fields.store.getState().fields[0]?.id };
}

describe('Fields', () => {
  // The list renders further rows on a timer, which would otherwise fire outside `act`.
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('the empty state leads to Import', async () => {
    const { services } = await createFarm();
    const { navigation } = renderWithServices(FieldsScreen, { services, routeName: 'Fields' });
    expect(screen.getByText('No fields yet')).toBeTruthy();
    await pressLastButton('Import');
    expect(navigation.getCurrentRoute().name).toBe('Import');
  });

  test('the search forgives a typing error', async () => {
    const { services } = await createFarm('Mill Meadow', 'Long Acre');
    renderWithServices(FieldsScreen, { services, routeName: 'Fields' });
    fireEvent.changeText(screen.getByLabelText('Search fields'), 'medow');
    await waitFor(() => expect(screen.queryByText('Long Acre')).toBeNull());
    expect(screen.getByText('Mill Meadow')).toBeTruthy();
  });
});

describe('Field detail', () => {
  async function openDeleteDialog() {
    const { services, fieldId } = await createFarm('Long Acre');
    await services.tasks.createTask({ fieldId });
    renderWithServices(FieldDetailScreen, {
      services,
      routeName: 'FieldDetail',
      params: { fieldId },
    });
    await pressLastButton('More actions');
    await pressLastButton('Delete field');
    return services;
  }

  test('shows the perimeter', async () => {
    const { services, fieldId } = await createFarm('Long Acre');
    renderWithServices(FieldDetailScreen, {
      services,
      routeName: 'FieldDetail',
      params: { fieldId },
    });
    expect(screen.getByText('800 m')).toBeTruthy();
  });

  test('the delete confirmation says what goes with the field', async () => {
    await openDeleteDialog();
    expect(screen.getByText(/also deletes 1 task with its coverage/)).toBeTruthy();
  });

  test('confirming deletes the field and its tasks', async () => {
    const { fields, tasks } = await openDeleteDialog();
    await pressLastButton('Delete');
    await waitFor(() =>
      expect([fields.store.getState().fields, tasks.store.getState().tasks]).toEqual([[], []]),
    );
  });

  test('resetting the only worked task clears its area and closes the dialog', async () => {
    const { services, fieldId } = await createFarm('Long Acre');
    const { id: taskId } = await services.tasks.createTask({ fieldId });
    await services.tasks.updateTask(taskId, { areaCoveredHa: 2 });
    renderWithServices(FieldDetailScreen, {
      services,
      routeName: 'FieldDetail',
      params: { fieldId },
    });
    await pressLastButton('More actions');
    await pressLastButton('Reset coverage');
    await pressLastButton('Reset');
    await waitFor(() => expect(screen.queryByText('Reset coverage')).toBeNull());
    expect(screen.getByText('Planned · 0.0 ha')).toBeTruthy();
  });
});

test('the overlapping parts of an imported boundary can be merged and saved', async () => {
  const recordStore = createMemoryRecordStore();
  const coordinates = [0, 50].map((eastM) => createSquare(100, { eastM }).coordinates);
  const field = { id: 'imported', name: 'Strips', boundary: { type: 'MultiPolygon', coordinates } };
  await createFieldRepository(recordStore).put(createFieldRecord(field, '2027-01-01T00:00:00Z'));
  const services = await createTestServices({ keyValueStore: recordStore.keyValueStore });
  renderWithServices(FieldEditorScreen, {
    services,
    routeName: 'FieldEditor',
    params: { fieldId: field.id },
  });
  await pressLastButton('Merge them');
  await pressLastButton('Save');
  await waitFor(() => expect(services.fields.getField(field.id).areaHa).toBeCloseTo(1.5, 3));
});

test('a driven boundary is recorded at the offset to the right of the antenna', async () => {
  const { services } = await createFarm();
  let position = { lat: 48, lon: 2 };
  function driveCircle(stepCount) {
    for (let step = 0; step < stepCount; step += 1) {
      // 360 steps of 1 m, turning left: the radius is 57.3 m.
      position = offsetPosition(position, -step - 0.5, 1);
      services.device.clock.advance(200);
      services.gateway.events.emit('gnss', {
        ...position,
        fix: 'rtkFixed',
        speed: 18,
        hdg: -step - 1,
        timestampMs: null,
      });
    }
  }
  driveCircle(1);
  renderWithServices(FieldEditorScreen, {
    services,
    routeName: 'FieldEditor',
    params: { method: 'drive' },
  });

  fireEvent.changeText(screen.getByLabelText('Antenna to field edge'), '2,7');
  await pressLastButton('Start recording');
  act(() => driveCircle(360));
  await pressLastButton('Pause');
  await pressLastButton('Save');
  await pressLastButton('Save field');

  const expectedAreaHa = (Math.PI * 60 ** 2) / 10_000;
  await waitFor(() =>
    expect(services.fields.store.getState().fields[0].areaHa).toBeCloseTo(expectedAreaHa, 2),
  );
});

test('a negative zone rate is explained beside its field', async () => {
  const { services, fieldId } = await createFarm('Long Acre');
  renderWithServices(PrescriptionEditorScreen, {
    services,
    routeName: 'PrescriptionEditor',
    params: { fieldId },
  });
  fireEvent.changeText(screen.getByLabelText('Rate'), '-5');
  expect(screen.getByText('Enter a number, 0 or more.')).toBeTruthy();
});
