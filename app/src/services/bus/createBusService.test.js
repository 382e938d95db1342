import { createBusFixture } from '@drawbar/testing/taskControllerFixture';

import { Pgn } from '../../isobus/network/pgn';

function createFixture() {
  const fixture = createBusFixture();
  const { bus, memoryBus } = fixture;
  bus.attachLanguageCommand(
    bus.network.addControlFunction({ name: 'A0001D00AFE0000A', preferredAddress: 38 }),
  );
  const onStop = jest.fn();
  bus.events.on('stop', onStop);
  fixture.connectLink();
  memoryBus.sendHex(Pgn.ADDRESS_CLAIM, 128, 255, '0200e0af008008a0');
  memoryBus.clearFrames();
  return {
    ...fixture,
    onStop,
    listButtonFrames: () => memoryBus.listHex({ pgn: Pgn.SHORTCUT_BUTTON, priority: 3 }),
    sendRemoteButton: (hex) =>
      memoryBus.sendHex(Pgn.SHORTCUT_BUTTON, 39, 255, `ffffffffffff${hex}`),
  };
}

describe('shortcut button', () => {
  test('sends "permit" every second', () => {
    const { clock, listButtonFrames } = createFixture();
    clock.advance(2000);
    expect(listButtonFrames()).toEqual(['ffffffffffff00fd', 'ffffffffffff00fd']);
  });

  test('sends each change at once and counts the stops', () => {
    const { bus, listButtonFrames, onStop } = createFixture();
    bus.pressStop();
    bus.releaseStop();
    bus.pressStop();
    expect(listButtonFrames()).toEqual([
      'ffffffffffff01fc',
      'ffffffffffff01fd',
      'ffffffffffff02fc',
    ]);
    expect(onStop).toHaveBeenCalledTimes(2);
  });

  test('sends a stop that was pressed while the link was down', () => {
    const { bus, dropLink, connectLink, listButtonFrames } = createFixture();
    dropLink();
    bus.pressStop();
    connectLink();
    expect(listButtonFrames()).toEqual(['ffffffffffff01fc']);
  });

  test('reports the stop of another device once', () => {
    const { bus, sendRemoteButton, onStop } = createFixture();
    sendRemoteButton('01fc');
    sendRemoteButton('01fc');
    expect(onStop.mock.calls).toEqual([[{ isRemote: true }]]);
    expect(bus.store.getState().isRemoteStopActive).toBe(true);
  });

  test('treats a skipped transition count as a stop', () => {
    const { sendRemoteButton, onStop } = createFixture();
    sendRemoteButton('04fd');
    sendRemoteButton('05fd');
    expect(onStop).toHaveBeenCalledTimes(1);
  });

  test('forgets a stop whose sender is silent for 3 s', () => {
    const { clock, bus, sendRemoteButton } = createFixture();
    sendRemoteButton('01fc');
    clock.advance(3000);
    expect(bus.store.getState().isRemoteStopActive).toBe(false);
  });
});

describe('language command', () => {
  test('answers a request', () => {
    const { memoryBus } = createFixture();
    memoryBus.sendHex(Pgn.REQUEST, 128, 38, '0ffe00');
    expect(memoryBus.listHex({ src: 38 })).toEqual(['656e4f000000ffff']);
  });

  test.each([
    [{ language: 'de' }, ['64650f000000ffff']],
    [{ units: 'imperial' }, ['656e5f035a56ffff']],
    [{ lookAheadS: 1 }, []],
  ])('follows the settings change %j', (changes, expectedFrames) => {
    const { memoryBus, settings } = createFixture();
    settings.store.setState(changes);
    expect(memoryBus.listHex({ pgn: Pgn.LANGUAGE_COMMAND })).toEqual(expectedFrames);
  });
});
