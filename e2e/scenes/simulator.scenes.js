import {
  createSprayerConfig,
  createSpreaderConfig,
} from '@drawbar/dev/simulator/implements/implementConfigs';

const POOL_TIMEOUT_MS = 60_000;

function createMaskScene(config, maskName, showMask) {
  return {
    name: `simulator-${config.id}-${maskName}`,
    path: '/terminal',
    isLandscapeOnly: true,
    options: { simulatorOptions: { implementList: [config] } },
    async prepare({ page, simulator }) {
      await page.getByRole('tab', { name: /Ready/ }).waitFor({ timeout: POOL_TIMEOUT_MS });
      showMask(simulator.getImplement(config.id));
    },
  };
}

/** Every mask of the two simulated implements. */
export const scenes = [createSprayerConfig(), createSpreaderConfig()].flatMap((config) => [
  ...['work', 'tank', 'totals', 'settings'].map((maskName) =>
    createMaskScene(config, maskName, (implement) => implement.showMask(maskName)),
  ),
  ...['high', 'medium', 'low'].map((priority) =>
    createMaskScene(config, `alarm-${priority}`, (implement) => implement.raiseAlarm(priority)),
  ),
]);
