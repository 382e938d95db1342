import { Pgn } from '@drawbar/app/src/isobus/network/pgn';
import { ActivationCode, FunctionCode } from '@drawbar/app/src/isobus/virtualTerminal/functionCode';
import { createDemoFixture } from '@drawbar/testing/createFieldFixture';

/** Holds the first soft key, and records the activations on the bus. */
async function holdSoftKey() {
  const fixture = await createDemoFixture();
  const { virtualTerminal } = fixture.services;
  const { name, softKeyMaskId } = virtualTerminal.store.getState().workingSets[0];
  virtualTerminal.selectWorkingSet(name);
  const activationCodes = [];
  fixture.simulator.bus.addPort(({ pgn, data }) => {
    if (pgn === Pgn.VT_TO_ECU && data[0] === FunctionCode.SOFT_KEY_ACTIVATION)
      activationCodes.push(data[1]);
  });
  virtualTerminal.pressKey(name, virtualTerminal.getPool(name).getObject(softKeyMaskId).itemIds[0]);
  await fixture.clock.advanceAsync(300);
  expect(activationCodes).toEqual([ActivationCode.PRESSED, ActivationCode.HELD]);
  return { ...fixture, activationCodes };
}

test.each([
  ['the operator disconnects', ({ services }) => services.gateway.disconnect()],
  ['the operator presses Stop', ({ services }) => services.bus.pressStop()],
  ['the app goes to the background', ({ adapters }) => adapters.appState.emit('background')],
])('the release of a held key reaches the bus when %s', async (_, interrupt) => {
  const fixture = await holdSoftKey();

  interrupt(fixture);
  await fixture.clock.advanceAsync(1000);

  expect(fixture.activationCodes.slice(2)).toEqual([ActivationCode.RELEASED]);
});
