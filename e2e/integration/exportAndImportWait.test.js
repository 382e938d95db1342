import {
  createBoxRing,
  createPickedFiles,
  createShapefile,
} from '@drawbar/testing/farmDataFixtures';

import { createFieldRig } from '../support/createFieldRig';

const [SHP_FILE] = createPickedFiles(
  createShapefile('farm', [{ rings: [createBoxRing(11, 48, 11.01, 48.01)], id: 1 }]),
);

async function startWork() {
  const rig = await createFieldRig();
  await rig.startWork();
  return { ...rig.services, rig };
}

test('an import reads nothing until the master switch is off', async () => {
  const { rig, importer, control } = await startWork();
  const readBytes = jest.fn(SHP_FILE.readBytes);
  const reading = importer.readFiles([{ ...SHP_FILE, readBytes }]);
  await rig.advance(1000);
  expect(importer.store.getState().isWaiting).toBe(true);
  expect(readBytes).not.toHaveBeenCalled();

  control.setMasterOn(false);
  await rig.settle(reading);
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
  const { rig, exporter, control, device } = await startWork();
  const exporting = exporter.exportTasks([rig.taskId]);
  await rig.advance(1000);
  expect(device.fileSharer.calls).toEqual([]);

  control.setMasterOn(false);
  await rig.advance(10);
  await exporting;
  expect(device.fileSharer.calls).toHaveLength(1);
});
