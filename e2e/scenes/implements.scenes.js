import { createSprayer } from '@drawbar/testing/createFieldFixture';

import { createSpreaderConfig } from '../../dev/simulator/implements/implementConfigs';

const IMPLEMENT_TIMEOUT_MS = 40_000;

function waitForStates({ page }, expectedStates) {
  return page.waitForFunction(
    (expected) =>
      globalThis.drawbar.implementRegistry.store
        .getState()
        .implementList.map(({ state, isStored }) =>
          isStored || state === 'error' ? state : 'loading',
        )
        .sort()
        .join() === expected,
    expectedStates.join(),
    { timeout: IMPLEMENT_TIMEOUT_MS },
  );
}

const createOptions = (...implementList) => ({ simulatorOptions: { implementList } });

function createEditorScene(name, config, prepareEditor) {
  return {
    name,
    path: '/implements',
    options: createOptions(config),
    async prepare(session) {
      await waitForStates(session, ['ready']);
      await session.page.getByRole('button', { name: /^Edit geometry/ }).click();
      await session.page.getByLabel('Hitch to antenna', { exact: true }).waitFor();
      await prepareEditor?.(session.page);
    },
  };
}

export const scenes = [
  {
    name: 'implements-list',
    path: '/implements',
    async prepare({ page }) {
      await page.getByText('Herbicide').waitFor({ timeout: IMPLEMENT_TIMEOUT_MS });
      await page.getByText('Urea').waitFor({ timeout: IMPLEMENT_TIMEOUT_MS });
    },
  },
  {
    name: 'implements-problems',
    path: '/implements',
    options: createOptions(
      createSprayer({ sectionCount: 48 }),
      createSpreaderConfig({ hasVirtualTerminal: false }),
    ),
    async prepare(session) {
      await waitForStates(session, ['ready', 'ready']);
      session.simulator.getImplement('sprayer').setManualMode(true);
      session.simulator.detachImplement('spreader');
      await waitForStates(session, ['lost', 'ready']);
    },
  },
  {
    name: 'implements-offline',
    path: '/implements',
    options: createOptions(createSprayer()),
    async prepare(session) {
      await waitForStates(session, ['ready']);
      await session.callServices(({ gateway }) => gateway.disconnect());
    },
  },
  { name: 'implements-no-gateway', path: '/implements', options: { isConnected: false } },
  { name: 'implements-none', path: '/implements', options: createOptions() },
  createEditorScene('implement-editor-trailed', createSprayer()),
  createEditorScene('implement-editor-rear', createSpreaderConfig({ hasVirtualTerminal: false })),
  createEditorScene(
    'implement-editor-front',
    createSprayer({ mounting: 'front', offsetXM: 1.2, widthM: 6, sectionCount: 4 }),
  ),
  createEditorScene('implement-editor-errors', createSprayer(), async (page) => {
    await page.getByLabel('Section 2', { exact: true }).fill('0');
    await page.getByRole('button', { name: 'Save' }).click();
  }),
  createEditorScene('implement-editor-counters', createSprayer(), (page) =>
    page.getByRole('heading', { name: 'Counters' }).evaluate((heading) => heading.scrollIntoView()),
  ),
  createEditorScene('implement-editor-delays', createSprayer(), (page) =>
    page
      .getByRole('heading', { name: 'Switching on' })
      .evaluate((heading) => heading.scrollIntoView()),
  ),
];
