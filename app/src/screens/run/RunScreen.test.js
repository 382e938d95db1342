import {
  convertToPosition,
  createDemoFixture,
  createSprayer,
  FARM_HEADING_DEG,
} from '@drawbar/testing/createFieldFixture';
import { renderRun } from '@drawbar/testing/renderRun';
import { createTestServices } from '@drawbar/testing/renderWithServices';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

const MID_FIELD = { ...convertToPosition([0, -80]), headingDeg: FARM_HEADING_DEG };

/** Renders Run with one sprayer in Home Field; with `isWorking` it is spraying at 10 km/h. */
async function renderRunFixture({ isWorking = true, ...sprayerOptions } = {}) {
  const implementList = [createSprayer(sprayerOptions)];
  const fixture = await createDemoFixture({ implementList });
  fixture.simulator.tractor.teleportTo(MID_FIELD);
  if (isWorking) {
    await fixture.startWork();
    fixture.simulator.tractor.setSpeed(10);
  }
  await fixture.clock.advanceAsync(1500);
  await renderRun(fixture.services);
  const advance = (durationMs = 200) => act(() => fixture.clock.advanceAsync(durationMs));
  const pressLabel = async (label) => {
    fireEvent.press(screen.getByLabelText(label));
    await advance();
  };
  return { ...fixture, sprayer: fixture.simulator.getImplement('sprayer'), advance, pressLabel };
}

const getStatus = () => screen.getByTestId('section-status');
const getTaskStatus = ({ tasks }) => tasks.store.getState().tasks[0].status;

describe('states', () => {
  test('leads to Connect without a gateway', async () => {
    const { navigation } = await renderRun(await createTestServices());

    fireEvent.press(screen.getByLabelText('Connect'));

    expect(navigation.getCurrentRoute().name).toBe('Connect');
  });

  test.each([
    ['no GNSS fix', ({ gnss }) => gnss.setFix('none')],
    ['reversing', ({ tractor }) => tractor.setReverse(true)],
    [
      'Implement is in manual',
      (simulator) => simulator.getImplement('sprayer').setManualMode(true),
    ],
  ])('says "%s"', async (text, changeSimulator) => {
    const { simulator, advance } = await renderRunFixture();

    changeSimulator(simulator);
    await advance(1500);

    expect(getStatus()).toHaveTextContent(text, { exact: false });
  });

  test('works on DGPS only after the warning is confirmed', async () => {
    const { simulator, advance, pressLabel } = await renderRunFixture();
    simulator.gnss.setFix('dgps');
    await advance();
    expect(getStatus()).toHaveTextContent('Sections off: confirm DGPS accuracy');

    await pressLabel('Use DGPS');

    expect(getStatus()).toHaveTextContent('Sections switch automatically');
  });

  test('offers Resume only once the gateway is back', async () => {
    const { simulator, services, advance, pressLabel } = await renderRunFixture();
    simulator.gateway.setPaused(true);
    await advance(2200);
    expect(screen.getByText('Gateway lost')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Resume')).toBeNull();

    simulator.gateway.setPaused(false);
    await advance(4000);
    await pressLabel('Resume');

    expect(getTaskStatus(services)).toBe('running');
    expect(screen.getByLabelText('Master switch')).toBeChecked();
  });
});

describe('task', () => {
  test('starts in two taps in the field where the tractor stands', async () => {
    const { services, pressLabel } = await renderRunFixture({ isWorking: false });

    await pressLabel('Start task');
    expect(screen.getByText('Start a task on Home Field')).toBeOnTheScreen();
    expect(screen.getByText('150 l/ha')).toBeOnTheScreen();
    await pressLabel('Start');

    expect(getTaskStatus(services)).toBe('running');
  });

  test('shows the range of the prescription that suits the product', async () => {
    const { pressLabel } = await renderRunFixture({
      isWorking: false,
      products: [{ name: 'Urea', unit: 'kg/ha' }],
    });

    await pressLabel('Start task');

    expect(screen.getByLabelText('Prescription · Urea: Spring nitrogen')).toHaveTextContent(
      /90–180 kg\/ha/,
    );
  });

  test('the start dialog keeps the master switch within reach while it is on', async () => {
    const { services, pressLabel } = await renderRunFixture({ isWorking: false });
    await pressLabel('Master switch');
    await pressLabel('Start task');

    const switches = screen.getAllByLabelText('Master switch');
    fireEvent.press(switches.at(-1));

    expect(switches).toHaveLength(2);
    expect(services.control.store.getState().isMasterOn).toBe(false);
  });

  test('cannot start with every implement left out', async () => {
    const { pressLabel } = await renderRunFixture({ isWorking: false });

    await pressLabel('Start task');
    await pressLabel('Sprayer');

    expect(screen.getByLabelText('Start')).toBeDisabled();
  });

  test.each([
    ['Pause', 'paused'],
    ['Finish', 'done'],
  ])('%s takes two taps and switches the master off', async (action, expectedStatus) => {
    const { services, pressLabel } = await renderRunFixture();

    await pressLabel(/^Task on Home Field/);
    await pressLabel(action);

    expect(getTaskStatus(services)).toBe(expectedStatus);
    expect(getStatus()).toHaveTextContent('Sections off: master switch is off');
  });
});

describe('sections', () => {
  test('Stop acts as soon as it is touched', async () => {
    const { sprayer, advance } = await renderRunFixture();

    fireEvent(screen.getByLabelText('Stop'), 'pressIn');
    await advance(600);

    expect([...sprayer.getState().sectionStates].some(Boolean)).toBe(false);
    expect(getStatus()).toHaveTextContent('Sections off: Stop is pressed');
  });

  test('a long press forces a section on', async () => {
    await renderRunFixture();

    fireEvent(screen.getByLabelText('Sprayer section 2: on'), 'longPress');

    expect(screen.getByLabelText('Sprayer section 2: forced on')).toBeOnTheScreen();
  });

  test('one of 64 sections can be forced off on a small phone', async () => {
    const { sprayer, advance, pressLabel } = await renderRunFixture({ sectionCount: 64 });
    const strip = screen.getByLabelText(/64 of 64 sections on/);

    fireEvent.press(strip, { nativeEvent: { locationX: 370 } });
    await pressLabel('Sprayer section 63: on');
    await advance(500);

    const closedNumbers = [...sprayer.getState().sectionStates].flatMap((isOn, index) =>
      isOn ? [] : [index + 1],
    );
    expect(closedNumbers).toEqual([63]);
  });
});

describe('rates', () => {
  test('the keypad changes the target', async () => {
    const { pressLabel } = await renderRunFixture();

    await pressLabel(/^Herbicide: target 150/);
    for (const name of ['9', '5', 'Set rate']) await pressLabel(name);

    expect(screen.getByLabelText(/^Herbicide: target 95,/)).toBeOnTheScreen();
  });

  test.each([
    ['l/ha', 25000, /^Product: target 25,000, .* l\/ha/],
    ['seeds/ha', 85000, /^Product: target 85, .* ×1000\/ha/],
  ])('only seeds are shown in thousands: %s', async (unit, defaultRate, expectedLabel) => {
    const { services, advance } = await renderRunFixture({ products: [{ name: 'Product', unit }] });
    const [{ implementId, productId }] = services.control.store.getState().rates;

    await act(() => services.control.setDefaultRate(implementId, productId, defaultRate));
    await advance();

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('a lasting deviation turns the panel to its alarm state', async () => {
    const { sprayer, advance } = await renderRunFixture();

    sprayer.holdActualRate(130);
    await advance(4500);

    expect(within(screen.getByTestId('rate-panel-alarm')).getByText('−13%')).toBeOnTheScreen();
  });
});

test('a nudge to the right moves the line towards the right', async () => {
  const { services, fieldIds, advance, pressLabel } = await renderRunFixture({ isWorking: false });
  const points = [
    [0, -100],
    [0, 0],
  ]
    .map(convertToPosition)
    .map(({ lat, lon }) => [lat, lon]);
  await act(async () => {
    const line = await services.guidance.createLine({
      fieldId: fieldIds.homeField,
      name: 'A',
      kind: 'straight',
      points,
      widthM: 24,
    });
    await services.guidance.activateLine(line.id);
  });
  await advance();

  for (const name of ['Nudge line', 'Change step, now 2 cm', 'Nudge right 10 cm'])
    await pressLabel(name);

  expect(screen.getByLabelText('Steer right 10 cm')).toBeOnTheScreen();
});

test('a press on the master switch does not undo an "off" that came while it was held', async () => {
  const { services } = await renderRunFixture();
  const masterSwitch = screen.getByLabelText('Master switch');

  fireEvent(masterSwitch, 'pressIn');
  act(() => {
    services.control.setMasterOn(false);
  });
  fireEvent.press(masterSwitch);

  expect(services.control.store.getState().isMasterOn).toBe(false);
});
