import {
  mdiAlertOctagon,
  mdiBorderLeftVariant,
  mdiGrain,
  mdiSack,
  mdiScaleBalance,
  mdiTrayAlert,
} from '@mdi/js';

import { createPoolBuilder } from './createPoolBuilder';
import { addContainer, addIcon, addPicture, addPolygon } from './graphics';
import { SPREADER_BODY } from './illustrations';
import { addBooleanInput, addKey, addListInput, addNumberInput } from './inputs';
import { Color } from './palette';
import { addCommonKeys, addSharedMasks } from './sharedMasks';
import { addCaption } from './text';
import {
  CONTENT_WIDTH,
  MARGIN,
  addDialPanel,
  addFooter,
  addHeader,
  addRatePanel,
  addSectionButtons,
  listSectionIndicators,
} from './workMaskParts';

const THEME = { dark: Color.FOREST, accent: Color.GREEN, tankName: 'Hopper', tankIcon: mdiSack };
const DISC_SPEED_RPM = { min: 500, max: 1000 };
const DIAL_MAX_RPM = 1200;
/** Border spreading slows the discs, so that granules stay out of the hedge. */
const BORDER_SPEED_FACTOR = 0.7;
const FAN = { y: 320, height: 58, rootWidth: 132 };
const ALARMS = {
  high: {
    title: 'DISC BLOCKED',
    icon: mdiAlertOctagon,
    advice: 'Switch off the PTO and wait for the discs to stop before clearing them.',
  },
  medium: {
    title: 'HOPPER LOW',
    icon: mdiTrayAlert,
    advice: 'Finish this pass, then fill the hopper.',
  },
  low: {
    title: 'CHECK FLOW',
    icon: mdiScaleBalance,
    advice: 'The weighed rate differs from the set rate. Check the flow factor.',
  },
};

/** Each section is a wedge that widens from the discs to its share of the working width. */
function addSpreadFan(pool, indicators) {
  const gap = 2;
  const getRootX = (edge) => CONTENT_WIDTH / 2 + FAN.rootWidth * (edge / indicators.length - 0.5);
  const getTipX = (edge) => (CONTENT_WIDTH * edge) / indicators.length;
  return indicators.map(({ isOn }, index) => {
    const points = [
      [getRootX(index) + gap, 0],
      [getRootX(index + 1) - gap, 0],
      [getTipX(index + 1) - 2 * gap, FAN.height],
      [getTipX(index) + 2 * gap, FAN.height],
    ];
    const id = pool.addSwitch(
      isOn,
      addPolygon(pool, { points, fill: Color.AMBER, stroke: Color.ORANGE }).id,
      addPolygon(pool, { points, fill: Color.WHITE, stroke: Color.GRAY }).id,
    );
    return { id, x: MARGIN, y: FAN.y };
  });
}

function addSpreadingMode(pool, settings) {
  const addLabel = (text, color) =>
    addContainer(pool, { width: 120, height: 16, children: [addCaption(pool, { text, color })] })
      .id;
  const id = pool.addSwitch(
    () => settings.isBorderSpreading,
    addLabel('BORDER', Color.RED),
    addLabel('FULL WIDTH', Color.DARK_GRAY),
  );
  return { id, x: MARGIN, y: 262 };
}

/** Builds the spreader's object pool, bound to `machine`. */
export function buildSpreaderPool(machine) {
  const pool = createPoolBuilder();
  const context = { pool, machine, theme: THEME };
  const settings = { discSpeedRpm: 900, flowFactor: 1.05, vaneIndex: 1, isBorderSpreading: 0 };
  const keys = addCommonKeys(context);
  const borderKeyId = addKey(pool, {
    icon: mdiBorderLeftVariant,
    run: () => Object.assign(settings, { isBorderSpreading: 1 - settings.isBorderSpreading }),
  });
  const indicators = listSectionIndicators(machine);
  const readDiscSpeedRpm = () =>
    settings.discSpeedRpm * (settings.isBorderSpreading ? BORDER_SPEED_FACTOR : 1);

  pool.addDataMask('work', {
    softKeyMaskId: pool.addSoftKeyMask([
      keys.mode,
      keys.increaseRate,
      keys.decreaseRate,
      keys.tank,
      keys.totals,
      keys.settings,
      borderKeyId,
    ]),
    children: [
      addHeader(context, `${machine.config.label} ${machine.config.widthM} m`),
      addRatePanel(context),
      addDialPanel(context, { unit: 'rpm', max: DIAL_MAX_RPM, read: readDiscSpeedRpm }),
      addPicture(pool, {
        ...SPREADER_BODY,
        x: MARGIN + (CONTENT_WIDTH - SPREADER_BODY.width) / 2,
        y: FAN.y - SPREADER_BODY.height,
      }),
      addSpreadingMode(pool, settings),
      addSpreadFan(pool, indicators),
      addSectionButtons(context, indicators),
      addFooter(context),
    ],
  });

  const settingRows = [
    { label: 'Discs rpm', addInput: addNumberInput, key: 'discSpeedRpm', ...DISC_SPEED_RPM },
    {
      label: 'Flow factor',
      addInput: addNumberInput,
      key: 'flowFactor',
      min: 0.4,
      max: 1.9,
      decimalCount: 2,
    },
    {
      label: 'Vanes',
      addInput: addListInput,
      items: ['12-18 m', '20-28 m', '30-36 m'],
      key: 'vaneIndex',
    },
    { label: 'Border mode', addInput: addBooleanInput, key: 'isBorderSpreading' },
  ].map((row) => ({ ...row, model: settings }));
  addSharedMasks(context, { keys, settingRows, alarms: ALARMS });

  return pool.finishPool([
    addIcon(pool, { x: 4, y: 4, size: 72, path: mdiGrain, color: THEME.accent }),
  ]);
}
