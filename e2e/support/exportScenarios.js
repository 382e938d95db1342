import {
  createFieldFixture,
  createSprayer,
  createSpreader,
  listBoxCorners,
} from '@drawbar/testing/createFieldFixture';
import { createPolygon, createTaskData, encodeInt32Cells } from '@drawbar/testing/farmDataFixtures';
import { importFiles } from '@drawbar/testing/transferSteps';

export const FIELD_NAME = '<Müller & "Söhne">';

async function driveOnePass(fixture) {
  await fixture.advance(3000);
  await fixture.driveTrack([
    [0, 0],
    [0, 50],
  ]);
  await fixture.advanceUntilSettled(fixture.services.tasks.finishTask(fixture.taskId));
}

/** Finishes a task that was created in the app: two implements, a field with a hole, two zones. */
export async function finishOwnTask() {
  const rings = [listBoxCorners(-100, -100, 100, 300), listBoxCorners(40, 100, 60, 120)];
  const fixture = await createFieldFixture({
    implementList: [createSpreader(), createSprayer()],
    rings,
  });
  const { fields, prescriptions } = fixture.services;
  fixture.field = await fields.updateField(fixture.field.id, { name: FIELD_NAME });
  const zones = [
    { polygon: fixture.createPolygon(listBoxCorners(-50, -50, 50, 20)), rate: 120 },
    { polygon: fixture.createPolygon(listBoxCorners(-50, 20, 50, 90)), rate: 150 },
  ];
  const prescription = {
    fieldId: fixture.field.id,
    name: 'Nitrogen',
    productUnit: 'kg/ha',
    source: 'manual',
    rateMap: { zones },
  };
  const { id: prescriptionId } = await prescriptions.createPrescription(prescription);
  await fixture.startWork({
    changeProduct: ({ unit }) =>
      unit === 'kg/ha' ? { prescriptionId, defaultRate: 90 } : { defaultRate: 200 },
  });
  await driveOnePass(fixture);
  return fixture;
}

function createOfficeSet(boundary, versionMajor) {
  const body = `<CTR A="CTR1" B="Müller"/><FRM A="FRM1" B="Hof" I="CTR1"/><PDT A="PDT1" B="Urea"/>
<PFD A="PFD7" C="Test field" D="0" E="CTR1" F="FRM1">${createPolygon(1, boundary.coordinates[0])}</PFD>
<TSK A="TSK3" B="Spring" C="CTR1" E="PFD7" G="1" H="0">
<TZN A="0"><PDV A="0006" B="9000" C="PDT1"/></TZN>
<GRD A="52.29" B="9.69" C="0.02" D="0.02" E="1" F="1" G="GRD00001" I="2" J="0"/></TSK>
<TSK A="TSK-1" B="Earlier" E="PFD7" G="4"><TLG A="TLG00001" C="1"/></TSK>`;
  return {
    'TASKDATA.XML': createTaskData(body, versionMajor),
    'GRD00001.bin': encodeInt32Cells([14000]),
    'TLG00001.xml': '<TIM A="" D="4"/>',
    'TLG00001.bin': new Uint8Array(7),
  };
}

/** Imports a set of `versionMajor` from farm software, and finishes its planned task. */
export async function finishImportedTask(versionMajor) {
  const fixture = await createFieldFixture({ implementList: [createSpreader()] });
  const { tasks, control } = fixture.services;
  await importFiles(fixture.services, createOfficeSet(fixture.field.boundary, versionMajor));
  fixture.taskId = tasks.store.getState().tasks.find(({ name }) => name === 'Spring').id;
  await fixture.advanceUntilSettled(tasks.startTask(fixture.taskId));
  control.setMasterOn(true);
  await driveOnePass(fixture);
  return fixture;
}
