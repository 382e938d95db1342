import { createTestServices, renderWithServices } from '@drawbar/testing/renderWithServices';
import { pressButton } from '@drawbar/testing/userActions';
import { act, screen, within } from '@testing-library/react-native';

import { createLocalProjection } from '../../domain/geometry/localProjection';
import { toPoint } from '../../domain/guidance/guidanceLines';
import { GuidanceEditorScreen } from './GuidanceEditorScreen';
import { GuidanceScreen } from './GuidanceScreen';

const projection = createLocalProjection({ lat: 48.11, lon: -1.68 });
const toGeographic = (eastM, northM) => projection.toGeographic({ eastM, northM });
const CORNERS = [
  [0, 0],
  [200, 0],
  [200, 200],
  [0, 200],
  [0, 0],
];
const BOUNDARY = {
  type: 'Polygon',
  coordinates: [CORNERS.map((corner) => toPoint(toGeographic(...corner)).reverse())],
};

let services;

const getGuidance = () => services.guidance.store.getState();
const getButton = (name) => screen.getByRole('button', { name });
const createField = () => services.fields.createField({ name: 'North 12', boundary: BOUNDARY });

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

function teleportTractor(eastM, northM, changes) {
  const fix = {
    fix: 'rtkFixed',
    headingDeg: 0,
    dir: 'fwd',
    ...toGeographic(eastM, northM),
    ...changes,
  };
  act(() => services.positioning.store.setState({ fix, source: 'gateway' }));
}

beforeEach(async () => {
  services = await createTestServices();
});

describe('Guidance', () => {
  const renderGuidance = () =>
    renderWithServices(GuidanceScreen, { services, routeName: 'Guidance' });

  async function renderWithLine() {
    const points = [toGeographic(10, 10), toGeographic(10, 110)].map(toPoint);
    await services.guidance.createLine({
      fieldId: (await createField()).id,
      name: 'Hedge',
      kind: 'straight',
      points,
      widthM: 6,
    });
    renderGuidance();
  }

  test('without a field it leads to creating one', async () => {
    const { navigation } = renderGuidance();
    await pressButtons('Create field');
    expect(navigation.getCurrentRoute().name).toBe('FieldEditor');
  });

  test('a field without lines offers the ways to create one', async () => {
    const field = await createField();
    const { navigation } = renderGuidance();
    await pressButtons('AB curve');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'GuidanceEditor',
      params: { fieldId: field.id, kind: 'curve' },
    });
  });

  test('tapping a line makes it the active one', async () => {
    await renderWithLine();
    await pressButtons('Follow Hedge');
    expect(within(screen.getByLabelText('Active line')).getByText('Hedge')).toBeOnTheScreen();
  });

  test('nudges add up', async () => {
    await renderWithLine();
    teleportTractor(17, 50);
    await pressButtons('Follow Hedge', 'Nudge the line to the tractor', 'Nudge 5 cm left');
    expect(screen.getByText('95 cm right of A to B')).toBeOnTheScreen();
  });

  test('the width is entered on the keypad', async () => {
    await renderWithLine();
    await pressButtons('Actions for Hedge', 'Pass width', '2', '7', 'Done');
    expect(screen.getByText('0.0° · every 27 m')).toBeOnTheScreen();
  });

  test('a width out of range is explained and not saved', async () => {
    await renderWithLine();
    await pressButtons('Actions for Hedge', 'Pass width', '0', 'Done');
    expect(screen.getByText('Enter a value from 0.5 to 100 m.')).toBeOnTheScreen();
    expect(getGuidance().lines[0].widthM).toBe(6);
  });

  test('a line is deleted after confirmation', async () => {
    await renderWithLine();
    await pressButtons('Actions for Hedge', 'Delete');
    expect(getGuidance().lines).toHaveLength(1);
    await pressButtons('Delete');
    expect(getGuidance().lines).toEqual([]);
  });
});

describe('the line editor', () => {
  async function renderEditor(kind) {
    const params = { fieldId: (await createField()).id, kind };
    renderWithServices(GuidanceEditorScreen, { services, routeName: 'GuidanceEditor', params });
  }

  test('A cannot be marked without a position', async () => {
    await renderEditor('straight');
    expect(getButton('Mark A')).toBeDisabled();
    expect(screen.getByText(/No position yet/)).toBeOnTheScreen();
  });

  test('B cannot be marked within 10 m of A', async () => {
    await renderEditor('straight');
    teleportTractor(10, 10);
    await pressButtons('Mark A');
    teleportTractor(10, 19);
    expect(getButton('Mark B')).toBeDisabled();
  });

  test('a lap can be finished back at A', async () => {
    await renderEditor('curve');
    teleportTractor(0, 0);
    await pressButtons('Mark A');
    for (const corner of CORNERS.slice(1)) teleportTractor(...corner, { headingDeg: null });
    await pressButtons('Mark B', 'Save and follow');
    expect(getGuidance().lines).toMatchObject([{ kind: 'curve' }]);
  });

  test('three taps save a line and make it active', async () => {
    await renderEditor('straight');
    teleportTractor(10, 10);
    await pressButtons('Mark A');
    teleportTractor(10, 60);
    await pressButtons('Mark B', 'Save and follow');
    const { lines, activeLineId } = getGuidance();
    expect(lines).toMatchObject([{ id: activeLineId, name: 'AB line 1', kind: 'straight' }]);
  });

  test('the heading steps across north', async () => {
    await renderEditor('heading');
    teleportTractor(10, 10);
    await pressButtons('Mark A', 'Turn one degree left');
    expect(getButton('Heading 359.0°: enter a value')).toBeOnTheScreen();
  });
});
