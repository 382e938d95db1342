import { createFieldFixture } from '@drawbar/testing/createFieldFixture';
import {
  createBoxRing,
  createPickedFiles,
  createShapefile,
} from '@drawbar/testing/farmDataFixtures';

const [SHP_FILE] = createPickedFiles(
  createShapefile('farm', [{ rings: [createBoxRing(11, 48, 11.01, 48.01)], id: 1 }]),
);

async function startWork() {
  const fixture = await createFieldFixture();
  await fixture.startWork();
  return { ...fixture.services, fixture };
}

test('an import reads nothing until the master switch is off', async () => {
  const { fixture, importer, control } = await startWork();
  const readBytes = jest.fn(SHP_FILE.readBytes);
  const reading = importer.readFiles([{ ...SHP_FILE, readBytes }]);
  await fixture.advance(1000);
  expect(importer.store.getState().isWaiting).toBe(true);
  expect(readBytes).not.toHaveBeenCalled();

  control.setMasterOn(false);
  await fixture.advanceUntilSettled(reading);
  expect(importer.store.getState()).toMatchObject({ status: 'preview', isWaiting: false });
});

test('a waiting import can be cancelled', async () => {
  const { importer } = await startWork();
  const reading = importer.readFiles([SHP_FILE]);
  importer.cancel();
  await reading;
  expect(importer.store.getState()).toMatchObject({
    status: 'idle',
    isWaiting: false,
    error: null,
  });
});

test('an export shares nothing until the master switch is off', async () => {
  const { fixture, exporter, control, device } = await startWork();
  const exporting = exporter.exportTasks([fixture.taskId]);
  await fixture.advance(1000);
  expect(device.fileSharer.calls).toEqual([]);

  control.setMasterOn(false);
  await fixture.advance(10);
  await exporting;
  expect(device.fileSharer.calls).toHaveLength(1);
});
