import { AlarmOverlay } from '@drawbar/app/src/components/virtualTerminal/AlarmOverlay';
import { VirtualTerminalScreen } from '@drawbar/app/src/screens/virtualTerminal/VirtualTerminalScreen';
import { createSimulator } from '@drawbar/dev/simulator/createSimulator';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPoolConfig } from './poolImplements';
import { createTestServices, renderWithServices } from './renderWithServices';
import { createSimulatedClock } from './simulatedClock';

const BUS_SETTLE_TIME_MS = 100;
const PHONE_FRAME_SIZE = { width: 752, height: 374 };
const SELECTOR_SIZE = { width: 240, height: 300 };

function TerminalApp() {
  return (
    <>
      <VirtualTerminalScreen />
      <AlarmOverlay />
    </>
  );
}

/** The test renderer lays nothing out, so this reports the sizes of a phone in landscape. */
function reportLayouts(frameSize) {
  const layoutsByTestId = { 'terminal-frame': frameSize, 'working-set-selector': SELECTOR_SIZE };
  for (const [testId, layout] of Object.entries(layoutsByTestId)) {
    for (const view of screen.queryAllByTestId(testId, { includeHiddenElements: true })) {
      act(() => view.props.onLayout({ nativeEvent: { layout } }));
    }
  }
}

/** Puts the last of `fingerCount` fingers on `view`, and returns functions that move and lift it. */
export function touchDown(view, { x = 5, y = 5, fingerCount = 1 } = {}) {
  const touches = Array(fingerCount).fill({});
  fireEvent(view, 'responderGrant', {
    nativeEvent: { touches, pageX: x, pageY: y, locationX: x, locationY: y },
  });
  return {
    moveTo: (pageX, pageY) => fireEvent(view, 'responderMove', { nativeEvent: { pageX, pageY } }),
    lift: () => fireEvent(view, 'responderRelease'),
  };
}

/** Renders the terminal and the alarm overlay on the real services, with one ECU for each pool. */
export async function renderTerminal(
  pools,
  { isConnected = true, frameSize = PHONE_FRAME_SIZE } = {},
) {
  const clock = createSimulatedClock();
  const simulator = createSimulator({ clock, implementList: pools.map(createPoolConfig) });
  const services = await createTestServices({ clock, createWebSocket: simulator.createWebSocket });
  const ecus = simulator.listImplements();
  if (isConnected)
    await clock.advanceUntilSettled(services.gateway.connect({ host: '127.0.0.1', port: 11783 }));
  await clock.advanceUntil(() =>
    ecus.every((ecu) =>
      ['connected', 'failed'].includes(ecu.getState().virtualTerminal.connection),
    ),
  );
  const view = renderWithServices(TerminalApp, { services, routeName: 'VirtualTerminal' });
  reportLayouts(frameSize);

  async function advance(durationMs = BUS_SETTLE_TIME_MS) {
    await act(() => clock.advanceAsync(durationMs, BUS_SETTLE_TIME_MS));
    reportLayouts(frameSize);
  }

  return {
    ...view,
    services,
    ecus,
    advance,

    /** Sends commands from the first ECU and lets them arrive. */
    async sendCommands(...commands) {
      commands.forEach((data) => ecus[0].sendVirtualTerminalCommand(data));
      await advance();
    },

    /** Returns the operator events of `type` that have reached the first ECU. */
    async receiveEvents(type) {
      await advance();
      return ecus[0].listVirtualTerminalEvents().filter((event) => event.type === type);
    },
  };
}
