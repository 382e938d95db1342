import { createSquare } from '@drawbar/testing/fieldFixtures';
import { createTestServices, renderWithServices } from '@drawbar/testing/renderWithServices';
import { pressControl } from '@drawbar/testing/userActions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TaskDetailScreen } from './TaskDetailScreen';
import { TaskEditorScreen } from './TaskEditorScreen';
import { createTaskFormSchema } from './taskForm';
import { TasksScreen } from './TasksScreen';

async function createFarm() {
  const services = await createTestServices();
  const { id: fieldId } = await services.fields.createField({
    name: 'Long Acre',
    boundary: createSquare(200),
  });
  return { services, fieldId };
}

test('the Open filter hides finished tasks', async () => {
  const { services, fieldId } = await createFarm();
  await services.tasks.createTask({ fieldId, name: 'Drilling' });
  await services.tasks.finishTask(
    (await services.tasks.createTask({ fieldId, name: 'Liming' })).id,
  );
  renderWithServices(TasksScreen, { services, routeName: 'Tasks' });
  await pressControl('radio', 'Open');
  expect(screen.getAllByText(/Drilling|Liming/).map((text) => text.props.children)).toEqual([
    'Drilling',
  ]);
});

test('a task is not created without a field', async () => {
  const { services } = await createFarm();
  renderWithServices(TaskEditorScreen, { services, routeName: 'TaskEditor' });
  await pressControl('button', 'Create task');
  expect(await screen.findByText('Choose the field for this task.')).toBeTruthy();
});

test('a created task opens as planned', async () => {
  const { services, fieldId } = await createFarm();
  const { navigation } = renderWithServices(TaskEditorScreen, {
    services,
    routeName: 'TaskEditor',
    params: { fieldId },
  });
  fireEvent.changeText(screen.getByLabelText('Task name'), 'Drilling');
  await pressControl('button', 'Create task');
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('TaskDetail'));
  expect(services.tasks.getTask(navigation.getCurrentRoute().params.taskId)).toMatchObject({
    name: 'Drilling',
    status: 'planned',
  });
});

test('the form keeps only the products of the chosen implements', () => {
  const schema = createTaskFormSchema({ t: String, parseInput: Number });
  const products = ['a', 'b'].map((implementId) => ({
    implementId,
    unit: 'l/ha',
    rateText: '150',
  }));
  expect(schema.parse({ name: '', fieldId: 'f', implementIds: ['b'], products }).products).toEqual([
    { implementId: 'b', unit: 'l/ha', defaultRate: 150 },
  ]);
});

test("a task's detail shows the applied total in the product's unit", async () => {
  const { services, fieldId } = await createFarm();
  const products = [{ implementId: 'a', productId: 'p', name: 'Urea', unit: 'kg/ha' }];
  const { id: taskId } = await services.tasks.createTask({ fieldId, products });
  await services.tasks.updateTask(taskId, { totals: [{ productId: 'p', applied: 1250.4 }] });
  renderWithServices(TaskDetailScreen, { services, routeName: 'TaskDetail', params: { taskId } });
  expect(screen.getByText('1,250 kg')).toBeTruthy();
});

test('an invalid rate of an implement that is not chosen does not block the form', () => {
  const schema = createTaskFormSchema({ t: String, parseInput: Number });
  const products = [{ implementId: 'a', unit: 'l/ha', rateText: '-1' }];
  const isAccepted = (implementIds) =>
    schema.safeParse({ name: '', fieldId: 'f', implementIds, products }).success;
  expect([isAccepted([]), isAccepted(['a'])]).toEqual([true, false]);
});

test('editing a planned task keeps its imported, unassigned products', async () => {
  const { services, fieldId } = await createFarm();
  const products = [{ implementId: null, productId: null, name: 'Urea', unit: 'kg/ha' }];
  const { id: taskId } = await services.tasks.createTask({ fieldId, products });
  renderWithServices(TaskEditorScreen, { services, routeName: 'TaskEditor', params: { taskId } });
  fireEvent.changeText(screen.getByLabelText('Task name'), 'Top dressing');
  await pressControl('button', 'Save');
  await waitFor(() =>
    expect(services.tasks.getTask(taskId)).toMatchObject({ name: 'Top dressing', products }),
  );
});
