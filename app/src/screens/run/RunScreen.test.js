import { convertToPosition, FARM_HEADING_DEG } from '@drawbar/dev/demoFarm/farmLayout';
import { createSprayerConfig } from '@drawbar/dev/simulator/implements/implementConfigs';
import { renderRun } from '@drawbar/testing/renderRun';
import { createTestServices } from '@drawbar/testing/renderWithServices';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createDemoFixture } from '../../../../e2e/support/createFieldFixture';

const MID_FIELD = { ...convertToPosition([0, -80]), headingDeg: FARM_HEADING_DEG };

/** Renders Run with one sprayer in Home Field; with `isWorking` it is spraying at 10 km/h. */
async function openCab({ isWorking = true, ...sprayerOptions } = {}) {
  const implementList = [createSprayerConfig({ hasVirtualTerminal: false, ...sprayerOptions })];
  const cab = await createDemoFixture({ implementList });
  cab.simulator.tractor.teleportTo(MID_FIELD);
  if (isWorking) {
    await cab.startWork();
    cab.simulator.tractor.setSpeed(10);
  }
  await cab.clock.advanceAsync(1500);
  await renderRun(cab.services);
  const advance = (durationMs = 200) => act(() => cab.clock.advanceAsync(durationMs));
  const press = async (label) => {
    fireEvent.press(screen.getByLabelText(label));
    await advance();
  };
  return { ...cab, sprayer: cab.simulator.getImplement('sprayer'), advance, press };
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
    const { simulator, advance } = await openCab();

    changeSimulator(simulator);
    await advance(1500);

    expect(getStatus()).toHaveTextContent(text, { exact: false });
  });

  test('works on DGPS only after the warning is confirmed', async () => {
    const { simulator, advance, press } = await openCab();
    simulator.gnss.setFix('dgps');
    await advance();
    expect(getStatus()).toHaveTextContent('Sections off: confirm DGPS accuracy');

    await press('Use DGPS');

    expect(getStatus()).toHaveTextContent('Sections switch automatically');
  });

  test('offers Resume only once the gateway is back', async () => {
    const { simulator, services, advance, press } = await openCab();
    simulator.gateway.setPaused(true);
    await advance(2200);
    expect(screen.getByText('Gateway lost')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Resume')).toBeNull();

    simulator.gateway.setPaused(false);
    await advance(4000);
    await press('Resume');

    expect(getTaskStatus(services)).toBe('running');
    expect(screen.getByLabelText('Master switch')).toBeChecked();
  });
});

describe('task', () => {
  test('starts in two taps in the field where the tractor stands', async () => {
    const { services, press } = await openCab({ isWorking: false });

    await press('Start task');
    expect(screen.getByText('Start a task on Home Field')).toBeOnTheScreen();
    expect(screen.getByText('150 l/ha')).toBeOnTheScreen();
    await press('Start');

    expect(getTaskStatus(services)).toBe('running');
  });

  test('shows the range of the prescription that suits the product', async () => {
    const { press } = await openCab({
      isWorking: false,
      products: [{ name: 'Urea', unit: 'kg/ha' }],
    });

    await press('Start task');

    expect(screen.getByLabelText('Prescription · Urea: Spring nitrogen')).toHaveTextContent(
      /90–180 kg\/ha/,
    );
  });

  test('the start dialog keeps the master switch within reach while it is on', async () => {
    const { services, press } = await openCab({ isWorking: false });
    await press('Master switch');
    await press('Start task');

    const switches = screen.getAllByLabelText('Master switch');
    fireEvent.press(switches.at(-1));

    expect(switches).toHaveLength(2);
    expect(services.control.store.getState().isMasterOn).toBe(false);
  });

  test('cannot start with every implement left out', async () => {
    const { press } = await openCab({ isWorking: false });

    await press('Start task');
    await press('Sprayer');

    expect(screen.getByLabelText('Start')).toBeDisabled();
  });

  test.each([
    ['Pause', 'paused'],
    ['Finish', 'done'],
  ])('%s takes two taps and switches the master off', async (action, expectedStatus) => {
    const { services, press } = await openCab();

    await press(/^Task on Home Field/);
    await press(action);

    expect(getTaskStatus(services)).toBe(expectedStatus);
    expect(getStatus()).toHaveTextContent('Sections off: master switch is off');
  });
});

describe('sections', () => {
  test('Stop acts as soon as it is touched', async () => {
    const { sprayer, advance } = await openCab();

    fireEvent(screen.getByLabelText('Stop'), 'pressIn');
    await advance(600);

    expect([...sprayer.getState().sectionStates].some(Boolean)).toBe(false);
    expect(getStatus()).toHaveTextContent('Sections off: Stop is pressed');
  });

  test('a long press forces a section on', async () => {
    await openCab();

    fireEvent(screen.getByLabelText('Sprayer section 2: on'), 'longPress');

    expect(screen.getByLabelText('Sprayer section 2: forced on')).toBeOnTheScreen();
  });

  test('one of 64 sections can be forced off on a small phone', async () => {
    const { sprayer, advance, press } = await openCab({ sectionCount: 64 });
    const strip = screen.getByLabelText(/64 of 64 sections on/);

    fireEvent.press(strip, { nativeEvent: { locationX: 370 } });
    await press('Sprayer section 63: on');
    await advance(500);

    const closedNumbers = [...sprayer.getState().sectionStates].flatMap((isOn, index) =>
      isOn ? [] : [index + 1],
    );
    expect(closedNumbers).toEqual([63]);
  });
});

describe('rates', () => {
  test('the keypad changes the target', async () => {
    const { press } = await openCab();

    await press(/^Herbicide: target 150/);
    for (const name of ['9', '5', 'Set rate']) await press(name);

    expect(screen.getByLabelText(/^Herbicide: target 95,/)).toBeOnTheScreen();
  });

  test('a lasting deviation turns the panel to its alarm state', async () => {
    const { sprayer, advance } = await openCab();

    sprayer.holdActualRate(130);
    await advance(4500);

    expect(within(screen.getByTestId('rate-panel-alarm')).getByText('−13%')).toBeOnTheScreen();
  });
});

test('a nudge to the right moves the line towards the right', async () => {
  const { services, fieldIds, advance, press } = await openCab({ isWorking: false });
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
    await press(name);

  expect(screen.getByLabelText('Steer right 10 cm')).toBeOnTheScreen();
});
