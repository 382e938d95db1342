import { HOME_FIELD } from '@drawbar/dev/demoFarm/demoFields';
import { convertToPolygon, parsePoints } from '@drawbar/dev/demoFarm/farmLayout';
import { createSpreaderConfig } from '@drawbar/dev/simulator/implements/implementConfigs';
import { createShapefile, extractZip } from '@drawbar/testing/farmDataFixtures';
import { readFile } from 'node:fs/promises';

import { getButton } from '../support/buttonSteps';
import { expect, test } from '../support/fixtures';
import { chooseFiles, selectOption } from '../support/importFiles';
import { loadInIsoxmlPackage } from '../support/isoxmlPackage';
import { driveThrough, teleportTractor, startTaskFromRun } from '../support/runSteps';

const SPEED_KMH = 12;
const ALARM_DELAY_MS = 3000;
const spreader = createSpreaderConfig({ hasVirtualTerminal: false });
const OPTIONS = { simulatorOptions: { implementList: [spreader], startsWithTask: false } };

const createZone = (points, rate) => ({
  rings: convertToPolygon([parsePoints(points)]).coordinates,
  rate,
});
const ZONES = [
  createZone('-100,-140 -100,-100 100,-100 100,-140', 120),
  createZone('-100,-100 -100,100 100,100 100,-100', 150),
];

async function shareExport(page, fileTypeLabel) {
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: fileTypeLabel }).click();
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  const download = await downloadPromise;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('Acceptance check 8: an imported zone sets the target, and a held rate turns the panel red after 3 s', async ({
  session,
}) => {
  const { page } = session;
  await session.openApp('/import', OPTIONS);
  await chooseFiles(page, createShapefile('Urea', ZONES));
  await selectOption(page, 'Unit', 'kg/ha');
  await expect(page.getByRole('combobox', { name: 'Assign to field' })).toContainText(
    HOME_FIELD.name,
  );
  await getButton(page, 'Import').click();
  await expect(page.getByText('Import complete')).toBeVisible();

  teleportTractor(session.simulator, [0, -106]);
  await page.getByRole('tab', { name: 'Run' }).click();
  await startTaskFromRun(session);
  await expect(page.getByTestId('rate-target')).toHaveAccessibleName('120');
  driveThrough(
    session.simulator,
    [
      [0, -106],
      [0, 90],
    ],
    SPEED_KMH,
  );
  await expect(page.getByTestId('rate-target')).toHaveAccessibleName('150');
  await expect(page.getByTestId('rate-actual')).toHaveAccessibleName(/^1(4[5-9]|5[0-5])$/);
  await expect(page.getByTestId('rate-panel')).toBeVisible();

  const heldAtMs = Date.now();
  session.simulator.getImplement(spreader.id).holdActualRate(130);
  await expect(page.getByTestId('rate-panel-alarm')).toHaveAccessibleName(
    /target 150, actual 130/,
    { timeout: ALARM_DELAY_MS + 5000 },
  );
  expect(Date.now() - heldAtMs).toBeGreaterThanOrEqual(ALARM_DELAY_MS);
});

test('Acceptance check 11: a finished task is shared as a TASKDATA.XML that parses as ISO-XML', async ({
  session,
}) => {
  const { page } = session;
  await session.openApp('/run', OPTIONS);
  await startTaskFromRun(session);
  await driveThrough(
    session.simulator,
    [
      [0, -100],
      [0, -88],
    ],
    SPEED_KMH,
  );
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('button', { name: new RegExp(`, ${HOME_FIELD.name}`) }).click();
  await getButton(page, 'Finish').click();
  await getButton(page, 'Finish task').click();

  const xmlFile = await shareExport(page, 'XML only');
  expect(xmlFile.fileName).toBe('TASKDATA.XML');
  const { rootElement } = await loadInIsoxmlPackage({ ...xmlFile, mimeType: 'application/xml' });
  expect(rootElement.attributes).toMatchObject({
    Partfield: [{ attributes: { PartfieldDesignator: HOME_FIELD.name } }],
    Task: [{ attributes: { TaskStatus: '4' } }],
  });

  const zipFile = await shareExport(page, 'Complete zip');
  expect(Object.keys(extractZip(zipFile.bytes))).toEqual(
    expect.arrayContaining(['TASKDATA/TASKDATA.XML', 'TASKDATA/TLG00001.BIN']),
  );
});
