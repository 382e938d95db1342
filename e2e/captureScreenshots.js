import '@drawbar/testing/setUpNode';
import { runWithCleanup } from '@drawbar/dev/scripts/runWithCleanup';
import { chromium } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getLaunchOptions, VIEWPORTS } from './support/browserSettings';
import { createSession } from './support/createSession';
import { startPreview } from './support/startPreview';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../output/screenshots');
const SETTLE_TIME_MS = 700;
const VARIANTS = {
  day: { theme: 'day', language: 'en', units: 'metric' },
  night: { theme: 'night', language: 'en', units: 'metric' },
  german: { theme: 'day', language: 'de', units: 'imperial' },
  french: { theme: 'day', language: 'fr', units: 'metric' },
};

const listScenes = () =>
  readdirSync(SCENE_DIRECTORY).flatMap(
    (fileName) => require(path.join(SCENE_DIRECTORY, fileName)).scenes,
  );

async function captureScene(session, scene, { sizes, variants }) {
  const { page } = session;
  await session.openApp(scene.path, scene.options);
  await scene.prepare?.(session);
  for (const variant of variants) {
    await session.callServices(
      ({ settings }, changes) => settings.updateSettings(changes),
      VARIANTS[variant],
    );
    for (const size of sizes.filter((name) => name !== 'portrait' || !scene.isLandscapeOnly)) {
      await page.setViewportSize(VIEWPORTS[size]);
      await page.waitForTimeout(SETTLE_TIME_MS);
      // A lazy image on a screen that another one covers never loads.
      await page.waitForFunction(() =>
        [...document.images].every((image) => image.complete || !image.checkVisibility()),
      );
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${scene.name}.${size}.${variant}.png`),
      });
    }
  }
}

runWithCleanup(async (addResource) => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sizes: { type: 'string', default: Object.keys(VIEWPORTS).join() },
      variants: { type: 'string', default: 'day,night,german' },
      scale: { type: 'string', default: '1' },
    },
  });
  const selection = { sizes: values.sizes.split(','), variants: values.variants.split(',') };
  const isSelected = ({ name }) =>
    positionals.length === 0 || positionals.some((prefix) => name.startsWith(prefix));
  const preview = await addResource(startPreview({ isDevelopmentBuild: true }));
  const browser = await addResource(chromium.launch(getLaunchOptions()));

  for (const scene of listScenes().filter(isSelected)) {
    const page = await browser.newPage({
      viewport: VIEWPORTS.phone,
      locale: 'en-GB',
      deviceScaleFactor: Number(values.scale),
    });
    const session = createSession(page, preview.url);
    await captureScene(session, scene, selection).catch(async (error) => {
      session.consoleProblems.push(error.stack);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${scene.name}.failed.png`) });
    });
    const problems = [...new Set(session.consoleProblems)].filter(
      (text) => !scene.expectedConsolePattern?.test(text),
    );
    await session.close();
    console.log(`${problems.length === 0 ? 'captured' : 'PROBLEMS'} ${scene.name}`);
    problems.forEach((problem) => console.log(`  ${problem}`));
    if (problems.length > 0) process.exitCode = 1;
  }
  console.log(`The screenshots are in ${path.relative('.', OUTPUT_DIRECTORY)}.`);
});
